import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlankAnswer, isValidAnswer } from '@/domain/rules/answerValidation';
import { removeItems } from '@/domain/rules/draft';
import type { DraftProblem } from '@/domain/rules/draftValidation';

import { Button } from '../../shared/Button';
import { ConfirmButton } from '../../shared/overlays/ConfirmButton';
import { AnswerCardFrame } from '../answers/AnswerCardFrame';
import { useAnswer, useAnswerEditor } from '../answers/AnswerEditorContext';
import { AnswerFields } from '../answers/AnswerFields';
import { RuleBody } from '../RuleBody';
import { useRuleLabels } from '../useRuleLabels';

/** Also shows, read-only, the answer to a question that this version of the app does not know. */
export const CustomRuleCard = memo(function CustomRuleCard({
  itemKey,
  isTarget,
  problem,
}: {
  itemKey: string;
  isTarget: boolean;
  problem?: DraftProblem;
}): ReactNode {
  const { t } = useTranslation();
  const { getRuleTexts } = useRuleLabels();
  const editor = useAnswerEditor();
  const [item, saveAnswer] = useAnswer(itemKey);
  const isAnswered = item !== undefined && isValidAnswer(item);
  const [isExpanded, setIsExpanded] = useState(isTarget || !isAnswered);
  if (problem && !isExpanded) setIsExpanded(true);
  if (!item) return null;

  const { title, body } = getRuleTexts(item);
  const removeRule = (): void => editor.update((answers) => removeItems(answers, [itemKey]));
  const removeProps = {
    variant: 'link',
    className: 'self-end',
    label: t('rules.editor.removeRule'),
  } as const;
  return (
    <AnswerCardFrame
      title={title.trim() || t('rules.editor.newRule')}
      summary={body}
      isAnswered={isAnswered}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
      isTarget={isTarget}
      problem={problem}
    >
      {item.source === 'custom' ? (
        <AnswerFields
          answer={item}
          bodyLabel={t('rules.editor.ruleBody')}
          focusesTitle={isTarget && isBlankAnswer(item)}
          showsAllIssues={problem !== undefined}
          onChange={saveAnswer}
        />
      ) : (
        <RuleBody item={item} />
      )}
      {isBlankAnswer(item) ? (
        <Button {...removeProps} onPress={removeRule} />
      ) : (
        <ConfirmButton
          {...removeProps}
          title={t('rules.editor.removeTitle')}
          message={t('rules.editor.removeHelp')}
          confirmLabel={t('rules.editor.confirmRemove')}
          isDestructive
          worksOffline
          onConfirm={removeRule}
        />
      )}
    </AnswerCardFrame>
  );
});
