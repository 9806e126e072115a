const MAGNITUDES = [
  { unit: 'billions', divisor: 1e9 },
  { unit: 'millions', divisor: 1e6 },
  { unit: 'thousands', divisor: 1e3 },
] as const;

interface AbbreviatedNumber {
  value: number;
  unit: (typeof MAGNITUDES)[number]['unit'] | null;
}

/** Keeps three significant digits. Hermes on iOS lacks the compact notation of `NumberFormat`. */
export function abbreviateNumber(value: number): AbbreviatedNumber {
  const roundedValue = Number(value.toPrecision(3));
  const magnitude = MAGNITUDES.find(({ divisor }) => roundedValue >= divisor);
  return magnitude
    ? { value: roundedValue / magnitude.divisor, unit: magnitude.unit }
    : { value: Math.round(value), unit: null };
}

/** Returns a function that maps 0 to 0 and the largest of `values` to 1. */
export function createScale(values: number[]): (value: number) => number {
  const maxValue = Math.max(0, ...values);
  return (value) => (maxValue > 0 ? value / maxValue : 0);
}
