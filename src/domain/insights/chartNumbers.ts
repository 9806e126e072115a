import type { Language } from '../languages';

/** These languages name the powers of 10,000 (万, 億), where the others name those of 1,000. */
const MYRIAD_LANGUAGES: Language[] = ['ja', 'ko', 'zh'];

const MAGNITUDES = [
  { unit: 'thirdPower', exponent: 3 },
  { unit: 'secondPower', exponent: 2 },
  { unit: 'firstPower', exponent: 1 },
] as const;

interface AbbreviatedNumber {
  value: number;
  unit: (typeof MAGNITUDES)[number]['unit'] | null;
}

/** Keeps three significant digits. Hermes on iOS lacks the compact notation of `NumberFormat`. */
export function abbreviateNumber(value: number, language: Language): AbbreviatedNumber {
  const base = MYRIAD_LANGUAGES.includes(language) ? 10_000 : 1000;
  const roundedValue = Number(value.toPrecision(3));
  const magnitude = MAGNITUDES.find(({ exponent }) => roundedValue >= base ** exponent);
  return magnitude
    ? { value: roundedValue / base ** magnitude.exponent, unit: magnitude.unit }
    : { value: Math.round(value), unit: null };
}

/** Returns a function that maps 0 to 0 and the largest of `values` to 1. */
export function createScale(values: number[]): (value: number) => number {
  const maxValue = Math.max(0, ...values);
  return (value) => (maxValue > 0 ? value / maxValue : 0);
}
