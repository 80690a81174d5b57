/** Watches strokes on a scrolling page, and holds the page still under those that are drawings. */

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StrokeListener, TouchSample } from '../../platform';
import {
  boundsOf,
  gapBetween,
  middleOf,
  type Point,
  type Stroke,
} from '../../rules/strokes/geometry';
import {
  isVerticalSwipe,
  looksLikeDrawing,
  looksLikeScrolling,
} from '../../rules/strokes/intent';
import { recognizeStroke } from '../../rules/strokes/recognizeStroke';

/** Long enough to swallow the fling of a lifting finger, and over before it lands again. */
export const SETTLE_MS = 180;
/** In points. Anything less is the tremor of a resting finger. */
const MIN_STEP = 2;
/** No platform scrolls within this many points of touch-down. */
const TOUCH_SLOP = 8;
const FLING_SAMPLE_MS = 100;
/** A fling carries the page as far as the finger would have gone in this time. */
const GLIDE_MS = 350;

export interface PencilPage {
  offset(): number;
  scrollTo(offset: number, animated: boolean): void;
  /** The centre's y counts from the top of the content, as it lay at touch-down. */
  onShape(shape: 'circle' | 'z', centre: Point): void;
}

export interface PencilState {
  /** Whether the scroll view must ignore the finger. */
  locked: boolean;
  ink: Stroke | null;
  lifted: boolean;
}

export interface Pencil extends StrokeListener {
  store: StoreApi<PencilState>;
  /** A lock takes a frame or two to reach the scroll view. This takes back what scrolled meanwhile. */
  onScrolled(offset: number): void;
}

const AT_REST: PencilState = { locked: false, ink: null, lifted: false };

/** Points a millisecond, downward. */
const speedAtLift = (samples: TouchSample[], lift: TouchSample): number => {
  const from =
    samples.find(({ time }) => time >= lift.time - FLING_SAMPLE_MS) ?? lift;
  return (lift.y - from.y) / Math.max(lift.time - from.time, 16);
};

export const createPencil = (page: PencilPage): Pencil => {
  const store = createStore(() => AT_REST);
  let samples: TouchSample[] = [];
  let lastSeen: TouchSample;
  let offsetAtTouch = 0;
  let heldAt: number | null = null;
  let settling: ReturnType<typeof setTimeout> | undefined;

  const rest = (): void => {
    clearTimeout(settling);
    samples = [];
    heldAt = null;
    store.setState(AT_REST, true);
  };

  const draw = (): void => {
    store.setState({ locked: true, ink: [...samples] });
    if (heldAt === null) {
      heldAt = offsetAtTouch;
      page.scrollTo(heldAt, false);
    }
  };

  // A locked scroll view cannot pick a touch up again, so a stroke that was
  // wrongly taken for a drawing is scrolled from here.
  const followFinger = (finger: Point, glide = 0): void => {
    heldAt = null;
    store.setState({ ink: null });
    const dragged = finger.y - samples[0]!.y + glide;
    page.scrollTo(Math.max(0, offsetAtTouch - dragged), glide !== 0);
  };

  const move = (sample: TouchSample): void => {
    lastSeen = sample;
    const previous = samples[samples.length - 1];
    if (!previous || gapBetween(previous, sample) < MIN_STEP) {
      return;
    }
    // A touch that stops a fling arrives before the fling's last offset does.
    if (samples.length === 1 && gapBetween(previous, sample) < TOUCH_SLOP) {
      offsetAtTouch = page.offset();
    }
    samples.push(sample);
    const drawing =
      heldAt === null
        ? looksLikeDrawing(samples)
        : !looksLikeScrolling(samples);
    if (drawing) {
      draw();
    } else if (store.getState().locked) {
      followFinger(sample);
    }
  };

  const end = (): void => {
    if (samples.length === 0) {
      return;
    }
    const shape = recognizeStroke(samples);
    if (shape !== 'none') {
      draw();
      const { x, y } = middleOf(boundsOf(samples));
      page.onShape(shape, { x, y: y + offsetAtTouch });
    } else if (!store.getState().locked) {
      return rest();
    } else if (isVerticalSwipe(samples)) {
      followFinger(lastSeen, speedAtLift(samples, lastSeen) * GLIDE_MS);
    }
    samples = [];
    store.setState({ lifted: true });
    settling = setTimeout(rest, SETTLE_MS);
  };

  return {
    store,
    begin: sample => {
      rest();
      samples = [sample];
      offsetAtTouch = page.offset();
    },
    move,
    end,
    cancel: rest,
    onScrolled: offset => {
      if (heldAt !== null && Math.abs(offset - heldAt) >= 1) {
        page.scrollTo(heldAt, false);
      }
    },
  };
};
