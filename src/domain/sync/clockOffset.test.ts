import { calculateClockOffset } from './clockOffset';

const serverTime = new Date(100_000).toISOString();

test('compares the server time with the time of receipt', () => {
  expect(calculateClockOffset(serverTime, { sentAtMs: 500, receivedAtMs: 1000 })).toBe(99_000);
});

test('returns null when the app was suspended during the request', () => {
  expect(calculateClockOffset(serverTime, { sentAtMs: 500, receivedAtMs: 60_000 })).toBeNull();
});

test('returns null when the clock was set back during the request', () => {
  expect(calculateClockOffset(serverTime, { sentAtMs: 500, receivedAtMs: 0 })).toBeNull();
});
