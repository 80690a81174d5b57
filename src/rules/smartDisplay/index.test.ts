import { tidyTitle } from '.';

test.each([
  ['CLEAN BMW X5 4WD OBO', 'Clean BMW X5 4WD OBO'],
  ['2015 FORD F-150 XLT V8', '2015 Ford F-150 XLT V8'],
  ['HUGE 2BR/1BA W/ W/D', 'Huge 2BR/1BA w/ W/D'],
  ['C++/C# DEV!!!', 'C++/C# dev!'],
  ['IPHONE AND MACBOOK, AT&T', 'iPhone and MacBook, AT&T'],
  ['ROOM NEAR SAN JOSE BART', 'Room near San Jose BART'],
  ['CANON MARK III, I DELIVER', 'Canon Mark III, I deliver'],
  ['Trek FX, MUST SELL', 'Trek FX, must sell'],
  ['SOFA***CLEAN***$90', 'Sofa, clean, $90'],
  ['🔥🔥 OAK DESK 🔥🔥', 'Oak desk'],
  ["RUG 5'6'' X 8'", "Rug 5'6'' x 8'"],
  ['2012 CIVIC 120K 4500$', '2012 Civic 120K $4,500'],
])('%s', (typed, printed) => {
  expect(tidyTitle(typed, 'USD')).toBe(printed);
});
