export const MAX_ZOOM_SCALE = 5;
export const TOGGLED_ZOOM_SCALE = 2.5;

export function clampZoomScale(scale: number): number {
  'worklet';
  return Math.min(Math.max(scale, 1), MAX_ZOOM_SCALE);
}

/** Limits a translation along one axis, so that the scaled view still covers its frame. */
export function clampZoomOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}
