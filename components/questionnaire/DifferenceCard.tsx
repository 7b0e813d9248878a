import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type AnswerDifference, findDraftedSide } from '@/domain/questionnaire/comparison';
import { findQuestion } from '@/domain/rules/bank';
import { setAnswer, skipQuestions } from '@/domain/rules/draft';
import type { RuleItem } from '@/domain/rules/item';
import { useDraftSelector } from '@/lib/stores/core/draftHandle';
import { useLanguage } from '@/lib/stores/languageStore';

import { useCoupleContext } from '../couple/CoupleContext';
import { useAnswerEditor } from '../rules/answers/AnswerEditorContext';
import { QuestionInput } from '../rules/answers/QuestionCard';
import { RuleBody } from '../rules/RuleBody';
import { Card } from '../shared/Card';
import { ChoiceGroup } from '../shared/ChoiceGroup';
import { Caption, Text } from '../shared/Text';
import { useGridCellClass } from '../shared/useGridCellClass';

const SETTLEMENTS = ['own', 'partner', 'new'] as const;
type Settlement = (typeof SETTLEMENTS)[number];

function AnswerColumn({ name, item }: { name: string; item?: RuleItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`${useGridCellClass()} gap-2 rounded-field bg-canvas/50 p-3`}>
      <Caption color="rules">{name}</Caption>
      {item ? <RuleBody item={item} /> : <Caption>{t('questionnaire.noAnswer')}</Caption>}
    </View>
  );
}

/** Shows both answers, and writes the chosen settlement into the rule draft. */
export function DifferenceCard({ difference }: { difference: AnswerDifference }): ReactNode {
  const { t } = useTranslation();
  const { userName, partnerName } = useCoupleContext();
  const { questionId, ownItem, partnerItem } = difference;
  const editor = useAnswerEditor();
  const draftedSide = useDraftSelector(editor, (draft) => findDraftedSide(difference, draft));
  const [isWritingNew, setIsWritingNew] = useState(false);
  const language = useLanguage();
  const title = (ownItem ?? partnerItem)?.wording?.title[language];
  const question = findQuestion(questionId);

  function settleDifference(choice: Settlement): void {
    setIsWritingNew(choice === 'new');
    if (choice === 'new') return;
    const item = choice === 'own' ? ownItem : partnerItem;
    editor.update((answers) =>
      item ? setAnswer(answers, item, editor.agreedItems) : skipQuestions(answers, [questionId]),
    );
  }

  return (
    <Card tone="warning" groupLabel={title}>
      <Text variant="strong" headingLevel={3}>
        {title}
      </Text>
      <View className="-mx-2 flex-row flex-wrap gap-2">
        <AnswerColumn name={userName} item={ownItem} />
        <AnswerColumn name={partnerName} item={partnerItem} />
      </View>
      {question && (
        <ChoiceGroup
          layout="inline"
          label={t('questionnaire.settle')}
          options={SETTLEMENTS.map((value) => ({
            value,
            label: t(`questionnaire.settlements.${value}`),
          }))}
          value={isWritingNew ? 'new' : draftedSide}
          onChange={settleDifference}
        />
      )}
      {question && isWritingNew && <QuestionInput question={question} />}
    </Card>
  );
}
