import { normalizeInput } from '../shared/text';

const JAPANESE_ERAS = [
  { names: ['昭和', '昭', 's', 'showa'], firstYear: 1926, yearCount: 64 },
  { names: ['平成', '平', 'h', 'heisei'], firstYear: 1989, yearCount: 31 },
  { names: ['令和', '令', 'r', 'reiwa'], firstYear: 2019, yearCount: Infinity },
];

/** Reads a four-digit or Japanese-era year. A bare `5` or `93` is ambiguous and gives null. */
export function parseBirthYear(text: string): number | null {
  const yearText = normalizeInput(text)
    .replace(/[\s,]/g, '')
    .replace(/年(生まれ|生)?$/, '');
  if (/^\d{4}$/.test(yearText)) return Number(yearText);

  const [, eraName = '', eraYearText] = /^(\D+?)\.?(\d{1,2}|元)$/.exec(yearText) ?? [];
  const era = JAPANESE_ERAS.find(({ names }) => names.includes(eraName));
  const eraYear = eraYearText === '元' ? 1 : Number(eraYearText);
  if (!era || eraYear < 1 || eraYear > era.yearCount) return null;
  return era.firstYear + eraYear - 1;
}
