import {
  type BoardOptions,
  calculateAutoScrollOffset,
  calculateBoardGeometry,
  calculateOffsetForColumn,
  findTargetIndex,
} from './boardGeometry';

function buildGeometry(options: Partial<BoardOptions> = {}) {
  const defaults = { viewportWidth: 700, padding: 8, columnCount: 5, isPaged: false, fontScale: 1 };
  return calculateBoardGeometry({ ...defaults, ...options });
}

describe('calculateBoardGeometry', () => {
  test('fits five columns on a wide board without scrolling', () => {
    const geometry = buildGeometry({ viewportWidth: 1264 });

    expect(geometry).toMatchObject({ columnWidth: 240, maxScrollOffset: 0 });
  });

  test('scrolls instead of narrowing the columns below their minimum', () => {
    expect(buildGeometry()).toMatchObject({ columnWidth: 232, maxScrollOffset: 524 });
  });

  test('widens the columns for large text', () => {
    expect(buildGeometry({ fontScale: 2 }).columnWidth).toBe(464);
  });

  test('shows one column and the edge of the next when paged', () => {
    expect(buildGeometry({ viewportWidth: 390, padding: 16, isPaged: true }).columnWidth).toBe(338);
  });
});

describe('findTargetIndex', () => {
  test.each([
    { x: 100, scrollOffset: 0, expected: 0 },
    { x: 245, scrollOffset: 0, expected: 0 },
    { x: 247, scrollOffset: 0, expected: 1 },
    { x: 100, scrollOffset: 488, expected: 2 },
    { x: -50, scrollOffset: 0, expected: 0 },
    { x: 1000, scrollOffset: 0, expected: 2 },
    { x: 700, scrollOffset: 524, expected: 4 },
  ])('returns $expected at x $x and offset $scrollOffset', ({ x, scrollOffset, expected }) => {
    expect(findTargetIndex(buildGeometry(), { x, y: 100 }, scrollOffset)).toBe(expected);
  });

  test('returns null above the board', () => {
    expect(findTargetIndex(buildGeometry(), { x: 100, y: -1 }, 0)).toBeNull();
  });
});

describe('calculateAutoScrollOffset', () => {
  test.each([
    { name: 'rests away from the edges', startX: 300, pointerX: 500, offset: 200, expected: 200 },
    { name: 'scrolls at the right edge', startX: 300, pointerX: 700, offset: 200, expected: 270 },
    { name: 'scrolls at the left edge', startX: 300, pointerX: 0, offset: 200, expected: 130 },
    { name: 'is slower before the edge', startX: 300, pointerX: 668, offset: 200, expected: 235 },
    { name: 'stops at the last column', startX: 300, pointerX: 700, offset: 520, expected: 524 },
    { name: 'rests where the drag began', startX: 690, pointerX: 690, offset: 200, expected: 200 },
  ])('$name', ({ startX, pointerX, offset, expected }) => {
    const result = calculateAutoScrollOffset(buildGeometry(), { startX, pointerX }, offset, 100);

    expect(result).toBeCloseTo(expected);
  });
});

describe('calculateOffsetForColumn', () => {
  test('keeps the offset for a column that is in view', () => {
    expect(calculateOffsetForColumn(buildGeometry(), 1, 100)).toBe(100);
  });

  test('aligns a later column with the right edge', () => {
    expect(calculateOffsetForColumn(buildGeometry(), 3, 0)).toBe(280);
  });

  test('aligns an earlier column with the left edge', () => {
    expect(calculateOffsetForColumn(buildGeometry(), 1, 500)).toBe(244);
  });

  test('returns the start of the page when paged', () => {
    const geometry = buildGeometry({ viewportWidth: 390, padding: 16, isPaged: true });

    expect(calculateOffsetForColumn(geometry, 2, 0)).toBe(700);
  });
});
