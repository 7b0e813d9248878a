export const HONORIFIC_PATTERN = 'ちゃん|くん|さん|さま|たん|チャン|クン|サン|君|様|氏|殿';

const SCRIPT_RUN =
  /[\p{sc=Han}々]+|[\p{sc=Hiragana}ー]+|[\p{sc=Katakana}ー]+|[^\P{L}\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]+/gu;
const TRAILING_HONORIFIC = new RegExp(`(?<=.)(${HONORIFIC_PATTERN})$`, 'u');

export function isKanji(text: string): boolean {
  return /^[\p{sc=Han}々]+$/u.test(text);
}

/** A kanji name without a space may divide anywhere: 山田花子, 林花子 or 田中愛. */
function splitKanjiName(name: string): string[] {
  const characters = Array.from(name);
  if (!isKanji(name) || characters.length < 3) return [];
  const minPartLength = characters.length === 3 ? 1 : 2;
  const parts = characters.flatMap((_, index) => [
    characters.slice(0, index),
    characters.slice(index),
  ]);
  return parts.filter((part) => part.length >= minPartLength).map((part) => part.join(''));
}

/** The forms by which a text may refer to the person with `displayName`. */
export function getNameParts(displayName: string): string[] {
  const fullName = displayName.normalize('NFKC').trim();
  const bareName = fullName.replace(TRAILING_HONORIFIC, '');
  const words = bareName.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').split(/[\s・]+/);
  const scriptRuns = words.flatMap((word) => word.match(SCRIPT_RUN) ?? []);
  // A single letter or kana, such as an initial, would match ordinary words and particles.
  const parts = [...words, ...scriptRuns].filter((part) => part.length > 1 || isKanji(part));
  return [fullName, bareName, words.join(''), ...parts, ...scriptRuns.flatMap(splitKanjiName)];
}
