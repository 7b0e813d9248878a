import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoupleKind } from '@/domain/rules/household';
import { getLegalNotes } from '@/domain/rules/legalNotes';

import { Notice } from '../shared/Notice';
import { Caption } from '../shared/Text';

export function LegalNotes({
  coupleKind,
  itemKeys,
}: {
  coupleKind: CoupleKind;
  itemKeys: readonly string[];
}): ReactNode {
  const { t } = useTranslation();
  return getLegalNotes(coupleKind, itemKeys).map((note) => (
    <Notice key={note} message={t(`rules.legalNotes.${note}`)}>
      <Caption>{t('rules.legalNotes.scope')}</Caption>
    </Notice>
  ));
}
