import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getUsageResetTime } from '@/domain/account/usage';
import { formatTime } from '@/domain/shared/format';
import type { FailureCode } from '@/lib/failure';
import { useLanguage } from '@/lib/stores/languageStore';

import { Notice } from '../Notice';
import { useNow } from '../useNow';

export function FailureNotice({ failure }: { failure: FailureCode }): ReactNode {
  const { t } = useTranslation();
  const resetTime = formatTime(getUsageResetTime(useNow()), useLanguage());
  return <Notice kind="error" message={t(`failures.${failure}`, { resetTime })} />;
}
