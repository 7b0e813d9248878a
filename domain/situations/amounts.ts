import { normalizeInput } from '../shared/text';

const KANJI_DIGITS = '〇一二三四五六七八九';
const UNITS: readonly [symbol: string, multiplier: number][] = [
  ['億', 100_000_000],
  ['万', 10_000],
  ['千', 1000],
  ['百', 100],
  ['十', 10],
];

/** NaN unless `text` is digits, optionally combined with `units` in descending order. */
function parseWithUnits(text: string, units: typeof UNITS): number {
  const [unit, ...smallerUnits] = units;
  if (!unit) {
    const isDecimal = /^(\d+|\d{1,3}(,\d{3})+)(\.\d{1,2})?$/.test(text);
    return isDecimal ? Number(text.replaceAll(',', '')) : NaN;
  }
  const [symbol, multiplier] = unit;
  const symbolIndex = text.indexOf(symbol);
  if (symbolIndex === -1) return parseWithUnits(text, smallerUnits);

  const countText = text.slice(0, symbolIndex) || '1';
  const remainderText = text.slice(symbolIndex + 1) || '0';
  const remainder = parseWithUnits(remainderText, smallerUnits);
  // In speech "1万5" means 15,000, and on paper 10,005.
  const isAmbiguous = multiplier >= 1000 && remainder > 0 && remainder < 10;
  if (isAmbiguous || remainder >= multiplier) return NaN;
  return Math.round(parseWithUnits(countText, smallerUnits) * multiplier) + remainder;
}

function parseWholeNumber(text: string): number | null {
  const digitText = text.replace(/[〇一二三四五六七八九]/g, (digit) =>
    String(KANJI_DIGITS.indexOf(digit)),
  );
  const value = parseWithUnits(digitText, UNITS);
  return Number.isInteger(value) ? value : null;
}

/** A space between digits becomes a comma, so that "3000 5000" is not read as one number. */
function compactInput(text: string): string {
  return normalizeInput(text)
    .replace(/(\d)(\s+|、)(?=\d)/g, '$1,')
    .replace(/\s/g, '');
}

export function parseAge(text: string): number | null {
  return parseWholeNumber(compactInput(text).replace(/^満|(歳|才|さい|years?(old)?)$/g, ''));
}

export function parseYen(text: string): number | null {
  const amountText = compactInput(text)
    .replace(/^(約|about|upto)|(くらい|ぐらい|程度|まで|以内)$/g, '')
    .replace(/^(¥|\\|jpy)|(円|えん|yen|jpy)$/g, '')
    .replace(/(\d)k$/, '$1千');
  return parseWholeNumber(amountText);
}
