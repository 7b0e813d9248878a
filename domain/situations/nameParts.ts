export const HONORIFIC_PATTERN = 'ちゃん|くん|さん|さま|たん|チャン|クン|サン|君|様|氏|殿';

const SCRIPT_RUN =
  /[\p{sc=Han}々]+|[\p{sc=Hiragana}ー]+|[\p{sc=Katakana}ー]+|[^\P{L}\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]+/gu;
const TRAILING_HONORIFIC = new RegExp(`(?<=.)(${HONORIFIC_PATTERN})$`, 'u');

export function isKanji(text: string): boolean {
  return /^[\p{sc=Han}々]+$/u.test(text);
}

/** A Japanese full name without a space may divide anywhere: 林花子, 長谷川愛 or やまだはなこ. */
function splitJapaneseName(name: string): string[] {
  const characters = Array.from(name);
  const isKana = /^[ぁ-ヿ]+$/.test(name);
  const isFullName = isKanji(name) ? characters.length >= 3 : isKana && characters.length >= 5;
  if (!isFullName) return [];
  return characters.flatMap((_, index) => [
    characters.slice(0, index).join(''),
    characters.slice(index).join(''),
  ]);
}

/** The forms by which a text may refer to the person with `displayName`. */
export function getNameParts(displayName: string): string[] {
  const fullName = displayName.normalize('NFKC').trim();
  const bareName = fullName.replace(TRAILING_HONORIFIC, '');
  const words = bareName.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').split(/[\s・]+/);
  const scriptRuns = words.flatMap((word) => word.match(SCRIPT_RUN) ?? []);
  // A single letter or kana, such as an initial, would match ordinary words and particles.
  const parts = [...words, ...scriptRuns, ...scriptRuns.flatMap(splitJapaneseName)].filter(
    (part) => part.length > 1 || isKanji(part),
  );
  return [fullName, bareName, words.join(''), ...parts];
}
