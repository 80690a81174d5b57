import { tidyBody, tidyTitle } from '.';

const printsAs = (topic: string, cases: string[][]) =>
  describe(`${topic}`, () => {
    test.each(cases)('%s', (typed, printed) => {
      expect(tidyTitle(typed, 'USD')).toBe(printed);
      expect(tidyTitle(printed, 'USD')).toBe(printed);
    });
  });

const recovers = (topic: string, titles: string[]) =>
  printsAs(
    topic,
    titles.map(title => [title.toUpperCase(), title]),
  );

recovers('brands, models and codes', [
  'Clean BMW X5 4WD OBO',
  '2015 Ford F-150 XLT V8',
  'iPhone and MacBook, AT&T',
  'Canon Mark III, I deliver',
  '2009 Honda Pilot, owned by a pilot',
  'Dodge Ram with 8GB RAM laptop',
  'Harley-Davidson FLHRI Road King',
  'Zorbaxo blender',
  'Crate & Barrel stool, crate & lid',
  'Suzuki DR 650, plated',
  "Men's coat, DVDs and CDs",
]);

recovers('places', [
  'Room near San Jose BART',
  'Cabin in Eugene, OR 97401',
  'Pick up in Salem or Eugene',
  'Loft on Maple Ave',
  'Steps to Lake Michigan, lake view',
]);

recovers('words with two readings', [
  'Made in the US, call us',
  'IT manager, get it done',
  'SAT tutor',
  'Yard sale Sat 9 AM',
  'I am selling a class A camper',
  'Ready May 1, pets may stay',
  'Cook FT/PT',
  'Co-op sells e-bike and Accord EX-L',
]);

recovers('measures', [
  'Huge 2BR/1BA w/ W/D',
  "Rug 5'6'' x 8'",
  '800 sq. ft. loft, 3rd floor',
  '1080p monitor, 144Hz',
  '1970s moped, 50cc, 90 mpg',
]);

recovers('other languages', [
  'Se vende camioneta Ford en buen estado',
  'Vélo à vendre, très bon état',
  'Café table in San José',
  'Продам диван в хорошем состоянии',
]);

recovers('what must be copied exactly', [
  'See WWW.EXAMPLE.COM/A__B or write to SELLER@EXAMPLE.COM',
  'Clean VIN 1HGCM82633A004352',
  'Call 1-800-CAR-WASH',
]);

printsAs('clutter', [
  ['C++/C# DEV!!!', 'C++/C# dev!'],
  ['Trek FX, MUST SELL', 'Trek FX, must sell'],
  ['SOFA***CLEAN***$90', 'Sofa, clean, $90'],
  ['🔥🔥 OAK DESK 🔥🔥', 'Oak desk'],
  ['👨‍👩‍👧 Family tent ⛺️ with poles', 'Family tent with poles'],
  ['!! Lamp !!!Works', 'Lamp! Works'],
  ['2016 *Honda* *Rebel*', '2016 Honda Rebel'],
  ['Baker -- nights', 'Baker - nights'],
  ['Cot..folds flat,,, $$$25', 'Cot, folds flat, $25'],
  ['$$$$1999 Buick$$$$', '1999 Buick'],
  ['Kayak(((LIKE NEW)))', 'Kayak, like new'],
  ['Desk,2 drawers,$1,200', 'Desk, 2 drawers, $1,200'],
  ['**-20 degree bag', '-20 degree bag'],
  ['2️⃣ 𝐁𝐈𝐆 rugs', '2 big rugs'],
]);

printsAs('one stressed word', [
  ['Corner Studio Available NOW', 'Corner Studio Available Now'],
  ['Corner studio available NOW', 'Corner studio available now'],
  ['Honda Civic, CLEAN', 'Honda Civic, clean'],
]);

printsAs('prices', [
  ['2012 CIVIC 120K 4500$', '2012 Civic 120K $4,500'],
  ['Piano $ 1200.00', 'Piano $1,200'],
  ['Rooms $1200-1500', 'Rooms $1,200-1,500'],
  ['$900-2004 Civic', '$900-2004 Civic'],
  ['Van 2012 $4500obo', 'Van 2012 $4,500 obo'],
]);

test.each([
  'Oak Desk With Two Drawers',
  'selling my ipad',
  'LED TV, HDMI, in Bend OR',
  'Frame 24*36, ~500 sq ft',
  'First month free*',
  'Wait... there is more',
  'Ride SF → LA with a 5★ driver',
  '🚫 smoking, 🐶 OK',
  'I ❤ NY mug',
  '2 🛏 1 🛁, ⛔ pets',
  'Rated ★★★★☆ by guests',
  'Shelf 80cm*40cm',
  'Driver with a DOT card',
  'Pays $5k, $1.200 or 45,50€',
  '二手沙发 300',
  '🔥🔥🔥',
  '',
])('leaves "%s" alone', title => {
  expect(tidyTitle(title, 'USD')).toBe(title);
});

test.each([
  ['CAD', 'Canoe 1500$', 'Canoe CA$1,500'],
  ['CAD', 'Canoe $1500 USD', 'Canoe $1,500 USD'],
  ['CAD', 'CANOE ONLY$1500', 'Canoe only$1,500'],
  ['EUR', 'Canoe 1500€', 'Canoe €1,500'],
  ['GBP', 'Canoe 1500$', 'Canoe $1,500'],
  ['JPY', 'Canoe ¥15000', 'Canoe ¥15,000'],
])('in %s, prints "%s" as "%s"', (currency, typed, printed) => {
  expect(tidyTitle(typed, currency)).toBe(printed);
});

test('a body keeps its paragraphs, lists and links', () => {
  const link = 'https://example.com/A--B?x=1&&price=$4500';
  const typed = `GREAT SOFA!!! NO STAINS.\n\n=======\n\n- SEATS THREE\n* WASHABLE\n  Width:\t80"\n${link}`;
  expect(tidyBody(typed, 'USD')).toBe(
    `Great sofa! No stains.\n\n- Seats three\n* Washable\n  Width:\t80"\n${link}`,
  );
});
