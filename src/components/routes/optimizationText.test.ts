import { createFormatters } from '@/i18n/formatters';
import { createTranslator } from '@/i18n/translator';
import { buildMeasuredPlan } from '@dev/testing/testRoutes';
import { describeOptimization } from './optimizationText';

const t = createTranslator('en', 'en-US');
const i18n = { t, ...createFormatters('en-US', 'km', t) };

test.each([
  [1260, 7900, 'New order saves 21 min and 7.9 km'],
  [300, -2000, 'New order saves 5 min'],
  [-600, -2000, 'New order fits your appointments better'],
])(
  'describes a saving of %i s and %i m as "%s"',
  async (durationSeconds, distanceMeters, expected) => {
    const before = await buildMeasuredPlan([
      { kilometer: 1 },
      { kilometer: 2, appointmentTime: '10:00' },
    ]);
    const after = { ...before, stops: [...before.stops].reverse() };

    expect(
      describeOptimization({ before, after, saving: { durationSeconds, distanceMeters } }, i18n),
    ).toBe(expected);
  },
);

test('says so when the order is unchanged', async () => {
  const plan = await buildMeasuredPlan([{ kilometer: 1 }]);
  const saving = { durationSeconds: 0, distanceMeters: 0 };

  expect(describeOptimization({ before: plan, after: plan, saving }, i18n)).toBe(
    'This is already the best order',
  );
});
