import { parseAmount } from '@/domain/money/parseAmount';

/** The Han and Hangul characters of the digits 0 to 9. */
const DIGIT_CHARACTERS = '〇零 一일 二两이 三삼 四사 五오 六육 七칠 八팔 九구'.split(' ');
const UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000, 십: 10, 백: 100, 천: 1000 };
const GROUP_UNITS: Record<string, number> = { 万: 1e4, 億: 1e8, 亿: 1e8, 만: 1e4, 억: 1e8 };

const DECIMAL = String.raw`\d{1,3}(?:[., ']\d{3})+(?:[.,]\d{1,2})?(?!\d)|\d+(?:[.,]\d{1,2})?(?!\d)`;
const UNIT = '[十百千万億亿십백천만억]';
const MIXED_NUMERAL = String.raw`(?:${DECIMAL}) ?${UNIT}+(?: ?\d+${UNIT}+)*\d*`;
const HAN_NUMERAL = '[一二两三四五六七八九十百千][〇零一二两三四五六七八九十百千万億亿]*';
const HANGUL_NUMERAL = '(?:[일이삼사오육칠팔구]?[십백천만억])+(?= ?원)';
const TOKEN = new RegExp(String.raw`${DECIMAL}|\S`, 'g');

export const NUMERAL_PATTERN = [MIXED_NUMERAL, DECIMAL, HAN_NUMERAL, HANGUL_NUMERAL].join('|');

/** Parses a match of `NUMERAL_PATTERN`, such as `12.500,50`, `1.5万`, `三十万` or `1억 2천만`. */
export function parseNumeral(text: string): number {
  let total = 0;
  let group = 0;
  let digits = 0;
  for (const token of text.match(TOKEN) ?? []) {
    const unit = UNITS[token];
    const groupUnit = GROUP_UNITS[token];
    if (groupUnit) {
      total += (group + digits || 1) * groupUnit;
      group = 0;
    } else if (unit) {
      group += (digits || 1) * unit;
    }
    digits = unit || groupUnit ? 0 : parseDigits(token);
  }
  return total + group + digits;
}

/** An amount has at most two decimals, so a separator before three digits always groups. */
function parseDigits(token: string): number {
  const digit = DIGIT_CHARACTERS.findIndex((characters) => characters.includes(token));
  return digit >= 0 ? digit : (parseAmount(token, '.') ?? parseAmount(token, ',') ?? 0);
}
