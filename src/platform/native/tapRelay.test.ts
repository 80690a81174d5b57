import { createTapRelay } from './tapRelay';

test('a tap that starts the app is delivered once, however it is asked for', () => {
  const relay = createTapRelay();
  const heard = [];

  relay.tap('first');
  expect(relay.take()).toBe('first');
  relay.tap('second');
  relay.listen(link => heard.push(link));

  expect(heard).toEqual(['second']);
  expect(relay.take()).toBeNull();
});

test('a tap is held only while nothing listens', () => {
  const relay = createTapRelay();
  const heard = [];
  const stop = relay.listen(link => heard.push(link));

  relay.tap('open');
  expect(relay.take()).toBeNull();
  stop();
  relay.tap('closed');

  expect(heard).toEqual(['open']);
  expect(relay.take()).toBe('closed');
});

test('a link is kept for an app that is not listening yet, and never repeated to one that is', () => {
  const relay = createTapRelay();
  const heard = [];

  relay.holdIfUnheard('early');
  relay.listen(link => heard.push(link));
  relay.holdIfUnheard('late');

  expect(heard).toEqual(['early']);
  expect(relay.take()).toBeNull();
});
