export const MAX_VISIT_INTERVAL_WEEKS = 52;
export const COMMON_VISIT_INTERVALS = [1, 2, 4, 6, 8, 12];

export function isVisitInterval(value: unknown): boolean {
  return (
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= 1 &&
    value <= MAX_VISIT_INTERVAL_WEEKS
  );
}
