import { getNameParts, HONORIFIC_PATTERN, isKanji } from './nameParts';

export const NAME_PLACEHOLDER = '[name]';
export const EMAIL_PLACEHOLDER = '[email]';

const EMAIL_ADDRESS = /[\p{sc=Latin}\d._%+'-]+@[\p{sc=Latin}\d-]+(?:\.[\p{sc=Latin}\d-]+)*/u;
const JAPANESE_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const PARTICLE_PATTERN = 'から|より|って|なら|たち|達|[とがはをにのもへやでだ]';
const NAME_SUFFIX = new RegExp(`^(${HONORIFIC_PATTERN}|${PARTICLE_PATTERN})`);
const PARTICLE = new RegExp(`^(${PARTICLE_PATTERN})$`);
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Folds case, accents and katakana. Keeps the length, so that indexes apply to the original. */
function foldText(text: string): string {
  return text
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(/[À-ɏḀ-ỿ]/g, (letter) => letter.normalize('NFD').charAt(0))
    .toLowerCase();
}

function createNamePattern(foldedName: string): string {
  const literal = foldedName.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  if (JAPANESE_CHARACTER.test(foldedName)) return literal;
  return `(?<![a-z])${literal}(?=(?:s|chan|kun|san)?(?![a-z]))`;
}

/** Whether the Japanese name at `start` is part of another word, as 愛 is of 愛知. */
function isInsideWord(text: string, start: number, end: number): boolean {
  const name = text.slice(start, end);
  if (!JAPANESE_CHARACTER.test(name) || (isKanji(name) && name.length > 1)) return false;
  const word = new Intl.Segmenter('ja', { granularity: 'word' }).segment(text).containing(start);
  if (!word || word.index + word.segment.length < end) return false;

  const prefix = text.slice(word.index, start).replace(PARTICLE, '');
  const suffix = NAME_SUFFIX.test(text.slice(end)) ? '' : word.segment.slice(end - word.index);

  return prefix + suffix !== '';
}

function redactNames(text: string, namePattern: RegExp): string {
  let redactedText = '';
  let copiedLength = 0;
  for (const { 0: name, index: start } of foldText(text).matchAll(namePattern)) {
    const end = start + name.length;
    if (isInsideWord(text, start, end)) continue;
    redactedText += text.slice(copiedLength, start) + NAME_PLACEHOLDER;
    copiedLength = end;
  }
  return redactedText + text.slice(copiedLength);
}

/**
 * Replaces e-mail addresses and `displayNames` (at least one) with placeholders. A doubtful match
 * is removed. Runs on the server only: Hermes has no `Intl.Segmenter`.
 */
export function redactText(text: string, displayNames: readonly string[]): string {
  const foldedNames = [...new Set(displayNames.flatMap(getNameParts).map(foldText))]
    .filter((name) => name !== '')
    .sort((first, second) => second.length - first.length);
  const namePattern = new RegExp(foldedNames.map(createNamePattern).join('|'), 'gu');
  return text
    .normalize('NFKC')
    .split(EMAIL_ADDRESS)
    .map((part) => redactNames(part, namePattern))
    .join(EMAIL_PLACEHOLDER);
}
