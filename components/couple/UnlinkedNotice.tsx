import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/domain/shared/format';
import { DAY_MS } from '@/domain/shared/time';
import { usePastCouples } from '@/lib/stores/coupleStore';
import { useLanguage } from '@/lib/stores/languageStore';

import { Notice } from '../shared/Notice';
import { useNow } from '../shared/useNow';

const NOTICE_LIFETIME_MS = 14 * DAY_MS;

/** Explains Home to a user whose partner ended the link. It names nobody, and expires. */
export function UnlinkedNotice(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const unlinkedAt = usePastCouples()[0]?.unlinkedAt;
  if (!unlinkedAt || now - unlinkedAt > NOTICE_LIFETIME_MS) return null;

  return <Notice message={t('couple.linkEnded', { date: formatDate(unlinkedAt, language) })} />;
}
