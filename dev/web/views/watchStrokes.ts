/** Strokes from a browser's touch and mouse events. Pointer events would stop as soon as the page scrolled. */

import type {
  StrokeListener,
  TouchSample,
  Unsubscribe,
} from '../../../src/platform';

export const watchStrokes = (
  frame: HTMLElement,
  strokes: StrokeListener,
): Unsubscribe => {
  const watching = new AbortController();
  let stroke = new AbortController();
  let corner = { left: 0, top: 0 };

  const sampleOf = (at: Touch | MouseEvent, event: Event): TouchSample => ({
    x: at.clientX - corner.left,
    y: at.clientY - corner.top,
    time: event.timeStamp,
  });

  /** Returns the options for listeners that last as long as this stroke. */
  const begin = (
    at: Touch | MouseEvent,
    event: Event,
  ): AddEventListenerOptions => {
    stroke.abort();
    stroke = new AbortController();
    corner = frame.getBoundingClientRect();
    strokes.begin(sampleOf(at, event));
    return { passive: true, capture: true, signal: stroke.signal };
  };
  const end = (at: Touch | MouseEvent, event: Event): void => {
    stroke.abort();
    strokes.move(sampleOf(at, event));
    strokes.end();
  };
  const cancel = (): void => {
    stroke.abort();
    strokes.cancel();
  };

  const onTouchStart = (down: TouchEvent): void => {
    if (down.touches.length > 1) {
      return;
    }
    const during = begin(down.touches[0]!, down);
    // A touch keeps going to its first target, even once the list has unmounted that.
    const target = down.target as HTMLElement;
    const onMove = (event: TouchEvent): void => {
      // Chromium sometimes delivers the last stroke's final move again.
      if (event.timeStamp >= down.timeStamp) {
        strokes.move(sampleOf(event.changedTouches[0]!, event));
      }
    };
    const onEnd = (event: TouchEvent): void => {
      const touch = event.changedTouches[0]!;
      const under = document.elementFromPoint(touch.clientX, touch.clientY);
      // Lifting from a long press would click the sheet that it opened.
      if (event.cancelable && !frame.contains(under)) {
        event.preventDefault();
      }
      end(touch, event);
    };
    target.addEventListener('touchmove', onMove, during);
    target.addEventListener('touchend', onEnd, { ...during, passive: false });
    target.addEventListener('touchcancel', cancel, during);
    window.addEventListener('touchstart', cancel, during);
  };

  const onMouseDown = (down: MouseEvent): void => {
    if (down.button === 0) {
      const during = begin(down, down);
      window.addEventListener(
        'mousemove',
        event => strokes.move(sampleOf(event, event)),
        during,
      );
      window.addEventListener('mouseup', event => end(event, event), during);
    }
  };

  const always = { passive: true, signal: watching.signal };
  frame.addEventListener('touchstart', onTouchStart, always);
  frame.addEventListener('mousedown', onMouseDown, always);
  return () => {
    watching.abort();
    cancel();
  };
};
