import { sumBy } from 'es-toolkit';
import { NO_DEAL_COLOR } from '@/constants/colors';
import { calculateStageMix, findMostAdvancedDeal } from './stageMix';

const STAGES = [
  { id: 'lead', color: 'blue' },
  { id: 'closing', color: 'green' },
];

const calculateMixOf = (stageIds) =>
  calculateStageMix(
    stageIds.map((stageId) => ({ stageId })),
    STAGES,
  );

test('segments follow the stage order, with contacts without a deal last', () => {
  const colors = calculateMixOf([null, 'closing', 'lead']).map((segment) => segment.color);

  expect(colors).toEqual(['blue', 'green', NO_DEAL_COLOR]);
});

test('segments fill the ring', () => {
  const segments = calculateMixOf([null, 'lead', 'lead', 'closing']);

  expect(sumBy(segments, (segment) => segment.length)).toBeCloseTo(1);
});

test('one deal among 1,000 contacts remains visible', () => {
  const [dealSegment] = calculateMixOf(['lead', ...Array(999).fill(null)]);

  expect(dealSegment.length).toBeGreaterThan(0.04);
});

test('the most advanced deal is the one in the latest stage', () => {
  const deals = [
    { stageId: 'closing', status: 'open' },
    { stageId: 'lead', status: 'open' },
  ];

  expect(findMostAdvancedDeal(deals, STAGES)).toBe(deals[0]);
});

test('a closed deal is never the most advanced', () => {
  expect(findMostAdvancedDeal([{ stageId: 'closing', status: 'won' }], STAGES)).toBeUndefined();
});
