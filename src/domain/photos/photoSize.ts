export const MAX_PHOTO_EDGE_PIXELS = 2048;

export interface PixelSize {
  width: number;
  height: number;
}

/** Scales a size down until its longer edge is at most `MAX_PHOTO_EDGE_PIXELS`. */
export function calculatePhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (pixelCount: number): number => Math.max(1, Math.round(pixelCount * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
