import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { DraftProblem } from '@/domain/rules/draftValidation';

import { Card } from '../../shared/Card';
import { Icon } from '../../shared/Icon';
import { useScrollControls } from '../../shared/screen/ScrollArea';
import { Caption, Text } from '../../shared/Text';

/** Lets a browser skip layout and paint of off-screen cards on every keystroke. */
const OFFSCREEN_SKIP_CLASS =
  'web:[contain-intrinsic-size:auto_137px] web:[content-visibility:auto]';

interface AnswerCardFrameProps {
  title: string;
  /** Shown in place of `children` while collapsed. */
  summary: string;
  isAnswered: boolean;
  isExpanded: boolean;
  onToggle: () => void;
  /** A target card scrolls into view. */
  isTarget: boolean;
  /** Each new problem scrolls the card into view. */
  problem?: DraftProblem;
  children: ReactNode;
}

export function AnswerCardFrame({
  title,
  summary,
  isAnswered,
  isExpanded,
  onToggle,
  isTarget,
  problem,
  children,
}: AnswerCardFrameProps): ReactNode {
  const containerRef = useRef<View>(null);
  const { revealView } = useScrollControls();

  useEffect(() => {
    if (isTarget || problem) revealView(containerRef.current);
  }, [isTarget, problem, revealView]);

  return (
    <View ref={containerRef} collapsable={false} className={isExpanded ? '' : OFFSCREEN_SKIP_CLASS}>
      <Card groupLabel={title}>
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="-m-3 min-h-touch gap-2 p-3 active:opacity-70"
        >
          <View className="flex-row items-center gap-2">
            <Icon
              name={isAnswered ? 'checkmark-circle' : 'ellipse-outline'}
              color={isAnswered ? 'success' : 'muted'}
            />
            <Text variant="strong" className="flex-1">
              {title}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" size="small" />
          </View>
          {!isExpanded && <Caption numberOfLines={3}>{summary}</Caption>}
        </Pressable>
        {isExpanded && children}
      </Card>
    </View>
  );
}
