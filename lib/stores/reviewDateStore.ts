import dayjs from 'dayjs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { getNextReviewAt } from '@/domain/reviewDate/reviewDate';

import { reportUnexpectedError } from '../crashReports';
import { reminderScheduler } from '../platform/reminders';
import { DeviceStore, useDeviceValue } from './core/deviceStore';
import { useActiveCouple } from './coupleStore';
import { useUser } from './userStore';

const REMINDER_HOUR = 19;

/** Keyed by user id. */
const reminderSettings = new DeviceStore({ area: 'cache', name: 'reminders', schema: z.boolean() });

/** Undefined until the setting is loaded. */
export function useIsReminderEnabled(): boolean | undefined {
  const setting = useDeviceValue(reminderSettings, useUser().id);
  return setting === null ? false : setting;
}

/** Asks for permission only when switching on. Resolves to whether the reminder is now on. */
export async function setReminderEnabled(userId: string, isRequested: boolean): Promise<boolean> {
  const isEnabled = isRequested && (await reminderScheduler?.requestPermission()) === true;
  reminderSettings.set(userId, isEnabled);
  return isEnabled;
}

/** Keeps the local notification at the next review date, and cancels it when there is none. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const couple = useActiveCouple();
  const nextReviewAt = couple && getNextReviewAt(couple);
  const isEnabled = useIsReminderEnabled();

  useEffect(() => {
    if (isEnabled === undefined) return;
    const date = nextReviewAt === null ? null : dayjs(nextReviewAt).hour(REMINDER_HOUR).toDate();
    if (isEnabled && date && date.getTime() > Date.now()) {
      const reminder = {
        title: t('reviewDate.reminderTitle'),
        body: t('reviewDate.reminderBody'),
        date,
      };
      reminderScheduler?.schedule(reminder).catch(reportUnexpectedError);
    } else {
      reminderScheduler?.cancel().catch(reportUnexpectedError);
    }
  }, [isEnabled, nextReviewAt, t]);
}
