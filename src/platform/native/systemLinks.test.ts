import { directionsLink, isSafeToOpen, mailtoLink } from './systemLinks';

test("a letter's text cannot add a header or a recipient", () => {
  const link = new URL(
    mailtoLink({
      to: 'seller@example.com?cc=other@example.com',
      subject: 'Desk &bcc=other@example.com #2',
      body: 'Still there?\n50% now 🙂',
    }),
  );

  expect(link.pathname).toBe('seller@example.com%3Fcc%3Dother%40example.com');
  expect(Object.fromEntries(link.searchParams)).toEqual({
    subject: 'Desk &bcc=other@example.com #2',
    body: 'Still there?\r\n50% now 🙂',
  });
});

test('a title cut in the middle of an emoji still makes a link', () => {
  expect(mailtoLink({ to: null, subject: 'Desk\ud83d', body: '' })).toBe(
    'mailto:?subject=Desk&body=',
  );
});

test('directions go to the point, whatever its label holds', () => {
  const place = { lat: 51.4779, lon: 1e-7, label: 'Park (north) & hill' };

  expect(directionsLink('ios', place)).toBe('maps://?daddr=51.477900,0.000000');
  expect(directionsLink('android', place)).toBe(
    'geo:51.477900,0.000000?q=51.477900,0.000000(Park%20%28north%29%20%26%20hill)',
  );
});

test.each([
  ['https://example.com/ad/1', true],
  ['MAILTO:help@example.com', true],
  ['file:///documents/records.sqlite', false],
  ['bank://pay?to=https://example.com', false],
])('opening %s is allowed: %s', (url, allowed) => {
  expect(isSafeToOpen(url)).toBe(allowed);
});
