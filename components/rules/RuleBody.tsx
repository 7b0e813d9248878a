import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleItem } from '@/domain/rules/item';
import { getOtherLanguage } from '@/domain/shared/language';
import { useLanguage } from '@/lib/stores/languageStore';

import { useRuleLabels, type RuleTexts } from './useRuleLabels';
import { Quote } from '../shared/Quote';
import { Text } from '../shared/Text';

interface RuleBodyProps {
  item: RuleItem;
  /** Decorates each part of the text, as the diff does. */
  renderText?: (text: string, part: keyof RuleTexts) => ReactNode;
}

/** A rule's clause, with its note and its wording in the other language. */
export function RuleBody({ item, renderText = (text) => text }: RuleBodyProps): ReactNode {
  const { t } = useTranslation();
  const otherLanguageName = t(`common.languages.${getOtherLanguage(useLanguage())}`);
  const { body, note, otherLanguage } = useRuleLabels().getRuleTexts(item);
  return (
    <>
      <Text>{renderText(body, 'body')}</Text>
      {note ? <Quote label={t('rules.note')}>{renderText(note, 'note')}</Quote> : null}
      {otherLanguage ? (
        <Quote label={otherLanguageName}>{renderText(otherLanguage, 'otherLanguage')}</Quote>
      ) : null}
    </>
  );
}
