import { containsRegion, type Region, scaleRegion } from '../geo/region';

const WINDOW_SCALE = 5;
/** The native map draws twice the viewport. A cluster that the window cuts is redrawn later. */
const MIN_MARGIN_SCALE = 2;
const MAX_WINDOW_SCALE = 10;

/**
 * Returns the area whose pins are passed to the cluster index. It keeps `currentWindow` while that
 * surrounds `viewport` and is not far larger, so most pans and zooms rebuild nothing.
 */
export function updatePinWindow(currentWindow: Region | null, viewport: Region): Region {
  const isReusable =
    currentWindow !== null &&
    containsRegion(currentWindow, scaleRegion(viewport, MIN_MARGIN_SCALE)) &&
    currentWindow.lngDelta <= viewport.lngDelta * MAX_WINDOW_SCALE;
  return isReusable ? currentWindow : scaleRegion(viewport, WINDOW_SCALE);
}
