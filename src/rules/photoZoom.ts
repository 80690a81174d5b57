/** The geometry of a zoomed photo. These are worklets, so that gestures can call them off the JS thread. */

export interface Frame {
  width: number;
  height: number;
}

/** An enlargement, and how far the photo's middle lies from the frame's. */
export type PhotoView = Record<'scale' | 'x' | 'y', number>;

export const WHOLE: PhotoView = { scale: 1, x: 0, y: 0 };
export const MOST_ZOOM = 4;

/** Whatever is under `focus`, a point in the frame, stays there. */
export const zoomedAbout = (
  view: PhotoView,
  wanted: number,
  focus: { x: number; y: number },
  frame: Frame,
): PhotoView => {
  'worklet';
  const scale = Math.min(MOST_ZOOM, Math.max(1, wanted));
  const x = focus.x - frame.width / 2;
  const y = focus.y - frame.height / 2;
  return {
    scale,
    x: x - ((x - view.x) * scale) / view.scale,
    y: y - ((y - view.y) * scale) / view.scale,
  };
};

/** A photo moves only as far as it overhangs its frame. Until its shape is known, it is taken to fill it. */
export const keptInFrame = (
  { scale, x, y }: PhotoView,
  { width, height }: Frame,
  aspect: number | undefined,
): PhotoView => {
  'worklet';
  const shape = aspect ?? width / height;
  const limited = (offset: number, fitted: number, room: number): number => {
    const overhang = Math.max(0, Math.min(fitted, room) * scale - room) / 2;
    return Math.min(overhang, Math.max(-overhang, offset));
  };
  return {
    scale,
    x: limited(x, height * shape, width),
    y: limited(y, width / shape, height),
  };
};
