import { truncateText } from './text';

test('keeps an emoji that fits', () => {
  expect(truncateText('VIP🔥🔥', 5)).toBe('VIP🔥');
});

test('drops an emoji that the limit would split', () => {
  expect(truncateText('VIP🔥', 4)).toBe('VIP');
});
