import { linkOf, notificationFor } from './notificationContent';

const detail = {
  id: 'search-1',
  body: '<b>Desk</b> & chair\n$40',
  link: 'redpencil://searches/1',
};

test("an ad's text stays text on Android, which reads it as HTML", () => {
  expect(
    notificationFor('android', 'Bikes <$200: 2 new', detail),
  ).toMatchObject({
    title: 'Bikes &lt;$200: 2 new',
    body: '&lt;b&gt;Desk&lt;/b&gt; &amp; chair<br>$40',
  });
});

test('iOS gets the text as it is', () => {
  expect(notificationFor('ios', 'Bikes <$200: 2 new', detail)).toMatchObject({
    id: detail.id,
    title: 'Bikes <$200: 2 new',
    body: detail.body,
  });
});

test('a tap gives back the link, if there was one', () => {
  expect(linkOf(notificationFor('ios', 'Desks', detail))).toBe(detail.link);
  expect(linkOf(notificationFor('ios', 'Desks'))).toBeNull();
  expect(linkOf(undefined)).toBeNull();
});
