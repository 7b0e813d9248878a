import { diffArrays } from 'diff/lib/diff/array.js';

export interface TextSegment {
  text: string;
  isChanged: boolean;
}

export interface TextDiff {
  before: TextSegment[];
  after: TextSegment[];
}

/** Japanese has no spaces, and Hermes has no `Intl.Segmenter`: a run of one script is a word. */
const TOKEN_PATTERN = /\d+(?:[,.]\d+)*|[A-Za-zÀ-ɏ'’]+|[ァ-ヺー]+|[一-鿿々]+|[ぁ-ゖ]+|\s+|./gu;

/** Past this many edits the marks no longer help a reader, and the cost grows quadratically. */
const MAX_EDIT_LENGTH = 60;

/** A space, comma or particle that both texts share would cut a rewritten phrase into pieces. */
const CONNECTOR_PATTERN = /^[ 、ぁ-ゖ]$/;

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const index = first.findIndex((token, tokenIndex) => token !== second[tokenIndex]);
  return index === -1 ? first.length : index;
}

function appendSegment(segments: TextSegment[], tokens: string[], isChanged: boolean): void {
  const text = tokens.join('');
  const lastSegment = segments.at(-1);
  if (lastSegment?.isChanged === isChanged) lastSegment.text += text;
  else if (text !== '') segments.push({ text, isChanged });
}

/** Marks everything between the common prefix and the common suffix. */
function markRewrittenRange(tokens: string[], otherTokens: string[]): TextSegment[] {
  const start = countCommonPrefix(tokens, otherTokens);
  const end =
    tokens.length -
    countCommonPrefix(tokens.slice(start).reverse(), otherTokens.slice(start).reverse());
  const segments: TextSegment[] = [];
  appendSegment(segments, tokens.slice(0, start), false);
  appendSegment(segments, tokens.slice(start, end), true);
  appendSegment(segments, tokens.slice(end), false);
  return segments;
}

/** Splits both texts into segments, marking the words that the other text lacks. */
export function diffText(beforeText: string, afterText: string): TextDiff {
  const beforeTokens = beforeText.match(TOKEN_PATTERN) ?? [];
  const afterTokens = afterText.match(TOKEN_PATTERN) ?? [];
  const edits = diffArrays(beforeTokens, afterTokens, { maxEditLength: MAX_EDIT_LENGTH });
  if (!edits) {
    return {
      before: markRewrittenRange(beforeTokens, afterTokens),
      after: markRewrittenRange(afterTokens, beforeTokens),
    };
  }
  const before: TextSegment[] = [];
  const after: TextSegment[] = [];
  for (const [index, { value, added, removed }] of edits.entries()) {
    const isBetweenEdits = index > 0 && index < edits.length - 1;
    const isChanged =
      added || removed || (isBetweenEdits && CONNECTOR_PATTERN.test(value.join('')));
    if (!added) appendSegment(before, value, isChanged);
    if (!removed) appendSegment(after, value, isChanged);
  }
  return { before, after };
}
