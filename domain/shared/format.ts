import dayjs from 'dayjs';

import type { Language, LocalizedText } from './language';

const DATE_FORMAT: LocalizedText = { en: 'MMMM D, YYYY', ja: 'YYYY年M月D日' };
const TIME_FORMAT: LocalizedText = { en: 'MMM D, h:mm A', ja: 'M月D日 H:mm' };

/** `date` is epoch milliseconds, shown in the device's time zone, or a `YYYY-MM-DD` day. */
export function formatDate(date: number | string, language: Language): string {
  return dayjs(date).format(DATE_FORMAT[language]);
}

export function formatTime(timestamp: number, language: Language): string {
  return dayjs(timestamp).format(TIME_FORMAT[language]);
}

export function formatYen(amount: number, language: Language): string {
  const digits = amount.toLocaleString('en-US');
  return language === 'ja' ? `${digits}円` : `¥${digits}`;
}
