import { act, render, screen } from '@testing-library/react-native';
import React, { createRef } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { ovalIn, swipeFrom, zedIn } from '../../../test/support/strokes';
import { createPencil } from '../../services/pencil/createPencil';
import { StrokeScrollView } from './StrokeScrollView';

const ad = { x: 20, y: 300, width: 160, height: 100 };
const centre = { x: expect.closeTo(100), y: expect.closeTo(850) };

const mount = async (props = {}) => {
  const onShape = jest.fn();
  const pencil = createPencil({
    offset: () => 500,
    scrollTo: () => {},
    onShape,
  });
  render(
    <GestureHandlerRootView>
      <StrokeScrollView testID="list" strokes={pencil} {...props} />
    </GestureHandlerRootView>,
  );
  await act(() => jest.runAllTimersAsync());
  return onShape;
};

const drag = ([down, first, ...rest]) => {
  const pan = createGestureController('stroke');
  pan.begin(down);
  pan.activate(first);
  rest.forEach(point => pan.update(point));
  return pan;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a circle', ovalIn(ad), [['circle', centre]]],
  ['a Z', zedIn(ad), [['z', centre]]],
  ['a swipe', swipeFrom(ad, { down: -250 }), []],
])('the pan carries %s to the pencil', async (_, stroke, shapes) => {
  const onShape = await mount();
  drag(stroke).end(stroke.at(-1));
  expect(onShape.mock.calls).toEqual(shapes);
});

test('a stroke that the system takes, or a second finger joins, marks nothing', async () => {
  const onShape = await mount();
  const ring = ovalIn(ad);
  drag(ring).cancel(ring[0]);
  const pan = drag(ring);
  pan.update({ ...ring[0], numberOfPointers: 2 });
  pan.end(ring[0]);
  expect(onShape).not.toHaveBeenCalled();
});

test("the pan runs together with the list's native gesture", async () => {
  await mount();
  expect(
    getByGestureTestId('stroke').gestureRelations.simultaneousHandlers,
  ).toContain(getByGestureTestId('list').handlerTag);
});

test('the list gets the scroll view itself as its ref', async () => {
  const ref = createRef<ScrollView>();
  await mount({ ref });
  expect(ref.current).toBeInstanceOf(ScrollView);
});

test('a lock turns off pull to refresh too', async () => {
  await mount({
    scrollEnabled: false,
    refreshControl: <RefreshControl refreshing={false} />,
  });
  expect(screen.UNSAFE_getByType(ScrollView).props.scrollEnabled).toBe(false);
  expect(screen.UNSAFE_getByType(RefreshControl).props.enabled).toBe(false);
});
