import { buildMeasuredPlan, ROUTE_DATE } from '@dev/testing/testRoutes';
import { parseLocalDate, toLocalTime } from '../dates';
import type { RoutePlan } from './routePlan';
import { calculateSchedule } from './schedule';

function getTimes(plan: RoutePlan, now = '06:00') {
  const schedule = calculateSchedule(plan, parseLocalDate(ROUTE_DATE, now))!;
  const timings = [...schedule.timingsByContactId.values()];
  return {
    timings,
    starts: timings.map((timing) => toLocalTime(timing.visitStart)),
    end: toLocalTime(schedule.end),
  };
}

test('each visit starts after the previous one and the drive', async () => {
  const plan = await buildMeasuredPlan([{ kilometer: 12 }, { kilometer: 20, dwellMinutes: 60 }]);

  expect(getTimes(plan)).toMatchObject({ starts: ['09:12', '09:50'], end: '10:50' });
});

test('a round trip ends back at the start', async () => {
  const plan = await buildMeasuredPlan([{ kilometer: 12 }], { returnToStart: true });

  expect(getTimes(plan).end).toBe('09:54');
});

test('an early arrival waits for the appointment', async () => {
  const plan = await buildMeasuredPlan([{ kilometer: 12, appointmentTime: '10:00' }]);

  expect(getTimes(plan)).toMatchObject({
    starts: ['10:00'],
    timings: [{ waitMinutes: 48, lateMinutes: 0 }],
  });
});

test('an arrival after the appointment is late', async () => {
  const plan = await buildMeasuredPlan([{ kilometer: 12, appointmentTime: '09:05' }]);

  expect(getTimes(plan).timings).toMatchObject([{ waitMinutes: 0, lateMinutes: 7 }]);
});

test('a skipped stop takes no time', async () => {
  const plan = await buildMeasuredPlan([{ kilometer: 50, status: 'skipped' }, { kilometer: 20 }]);

  expect(getTimes(plan).starts).toEqual(['09:20']);
});

test('a delay while driving moves the remaining stops', async () => {
  const stops = [
    { kilometer: 10, status: 'visited' as const },
    { kilometer: 20 },
    { kilometer: 30 },
  ];
  const plan = await buildMeasuredPlan(stops, { startedAt: '2030-03-12T09:00:00.000Z' });

  expect(getTimes(plan, '11:00').starts).toEqual(['09:10', '11:00', '11:40']);
});
