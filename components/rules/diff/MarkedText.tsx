import { useMemo, type ReactNode } from 'react';

import { diffText } from '@/domain/rules/textDiff';

import { Text } from '../../shared/Text';

export type DiffSide = 'before' | 'after';

/** Removed words are struck through and added words underlined, so color is not the only signal. */
export function Mark({ side, text }: { side: DiffSide; text: string }): ReactNode {
  return side === 'before' ? (
    <Text color="danger" className="line-through">
      {text}
    </Text>
  ) : (
    <Text color="success" className="bg-success/10 underline">
      {text}
    </Text>
  );
}

/** One side of a changed text, with the words marked that the other side lacks. */
export function MarkedText({
  side,
  before,
  after,
}: {
  side: DiffSide;
  before: string;
  after: string;
}): ReactNode {
  const segments = useMemo(() => diffText(before, after)[side], [before, after, side]);
  return segments.map(({ text, isChanged }, index) =>
    isChanged ? <Mark key={index} side={side} text={text} /> : text,
  );
}
