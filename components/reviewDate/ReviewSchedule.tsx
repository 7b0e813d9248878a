import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextReviewAt } from '@/domain/reviewDate/reviewDate';
import { formatDate } from '@/domain/shared/format';
import { reportUnexpectedError } from '@/lib/crashReports';
import { reminderScheduler } from '@/lib/platform/reminders';
import { useLanguage } from '@/lib/stores/languageStore';
import { setReminderEnabled, useIsReminderEnabled } from '@/lib/stores/reviewDateStore';

import { useCoupleContext } from '../couple/CoupleContext';
import { Checkbox } from '../shared/Checkbox';
import { Notice } from '../shared/Notice';
import { Caption } from '../shared/Text';
import { useNow } from '../shared/useNow';

function ReminderCheckbox(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useCoupleContext();
  const isEnabled = useIsReminderEnabled() ?? false;
  const [isDenied, setIsDenied] = useState(false);

  function changeReminder(isRequested: boolean): void {
    setReminderEnabled(userId, isRequested)
      .then((isGranted) => setIsDenied(isRequested && !isGranted))
      .catch(reportUnexpectedError);
  }

  return (
    <>
      <Checkbox label={t('reviewDate.remindMe')} isChecked={isEnabled} onChange={changeReminder} />
      {isDenied && <Notice kind="warning" message={t('reviewDate.permissionDenied')} />}
    </>
  );
}

/** Renders nothing unless the active rules set a review interval. */
export function ReviewSchedule(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const nextReviewAt = getNextReviewAt(useCoupleContext().couple);
  if (nextReviewAt === null) return null;
  return (
    <>
      <Caption>
        {t(now < nextReviewAt ? 'reviewDate.next' : 'reviewDate.dueSince', {
          date: formatDate(nextReviewAt, language),
        })}
      </Caption>
      {reminderScheduler && <ReminderCheckbox />}
    </>
  );
}
