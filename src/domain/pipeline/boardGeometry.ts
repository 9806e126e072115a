export const COLUMN_GAP = 12;
const MIN_COLUMN_WIDTH = 232;
const MAX_COLUMN_WIDTH = 400;
/** How much narrower than the board a page is, so that the next column stays in view. */
const PAGE_INSET = 20;
const AUTO_SCROLL_ZONE_WIDTH = 64;
/** In points per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 0.7;

export interface Point {
  x: number;
  y: number;
}

export interface BoardOptions {
  viewportWidth: number;
  /** The space before the first column and after the last. */
  padding: number;
  columnCount: number;
  isPaged: boolean;
  fontScale: number;
}

export interface BoardGeometry extends BoardOptions {
  columnWidth: number;
  /** The distance from the start of one column to the start of the next. */
  columnInterval: number;
  maxScrollOffset: number;
  /** The number of columns of which at least half is in view. */
  visibleColumnCount: number;
}

export function calculateBoardGeometry(options: BoardOptions): BoardGeometry {
  const { viewportWidth, padding, columnCount, isPaged, fontScale } = options;
  const innerWidth = viewportWidth - 2 * padding;
  const equalShare = (innerWidth + COLUMN_GAP) / columnCount - COLUMN_GAP;
  const columnWidth = isPaged
    ? innerWidth - PAGE_INSET
    : Math.max(Math.min(equalShare, MAX_COLUMN_WIDTH), MIN_COLUMN_WIDTH * Math.min(fontScale, 2));
  const columnInterval = columnWidth + COLUMN_GAP;
  const maxScrollOffset = Math.max(0, columnCount * columnInterval - COLUMN_GAP - innerWidth);
  const visibleColumnCount = Math.max(1, Math.round(innerWidth / columnInterval));
  return { ...options, columnWidth, columnInterval, maxScrollOffset, visibleColumnCount };
}

/** Returns the offset nearest to `scrollOffset` at which the column at `index` is in view. */
export function calculateOffsetForColumn(
  { viewportWidth, padding, columnWidth, columnInterval, isPaged, maxScrollOffset }: BoardGeometry,
  index: number,
  scrollOffset: number,
): number {
  const startOffset = Math.min(index * columnInterval, maxScrollOffset);
  const endOffset = index * columnInterval + columnWidth + 2 * padding - viewportWidth;
  return isPaged ? startOffset : Math.min(startOffset, Math.max(endOffset, scrollOffset));
}

/** `pointer` is relative to the board's viewport. Above the board there is no target. */
export function findTargetIndex(
  geometry: BoardGeometry,
  pointer: Point,
  scrollOffset: number,
): number | null {
  'worklet';
  if (pointer.y < 0) {
    return null;
  }
  const contentX = Math.max(0, Math.min(pointer.x, geometry.viewportWidth)) + scrollOffset;
  const index = Math.floor(
    (contentX - geometry.padding + COLUMN_GAP / 2) / geometry.columnInterval,
  );
  return Math.max(0, Math.min(index, geometry.columnCount - 1));
}

/**
 * Returns the scroll offset after `elapsedMs`. The board scrolls faster the closer the pointer is to
 * an edge, but not toward an edge that is no closer than it was when the drag started.
 */
export function calculateAutoScrollOffset(
  { viewportWidth, maxScrollOffset }: BoardGeometry,
  { startX, pointerX }: { startX: number; pointerX: number },
  scrollOffset: number,
  elapsedMs: number,
): number {
  'worklet';
  const leftDepth = Math.min(AUTO_SCROLL_ZONE_WIDTH, startX) - pointerX;
  const rightDepth = pointerX - Math.max(viewportWidth - AUTO_SCROLL_ZONE_WIDTH, startX);
  const depth = Math.max(0, rightDepth) - Math.max(0, leftDepth);
  const speed = Math.max(-1, Math.min(depth / AUTO_SCROLL_ZONE_WIDTH, 1)) * MAX_AUTO_SCROLL_SPEED;
  return Math.max(0, Math.min(scrollOffset + speed * elapsedMs, maxScrollOffset));
}
