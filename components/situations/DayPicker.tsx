import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { colors } from '@/constants/colors';
import { formatDate } from '@/domain/shared/format';
import { getLocalDay } from '@/domain/situations/calendarDay';
import { useLanguage } from '@/lib/stores/languageStore';

import { Button } from '../shared/Button';

/** Days are `YYYY-MM-DD` in the device's time zone. */
export interface DayPickerProps {
  label: string;
  day: string;
  minDay: string;
  onChange: (day: string) => void;
}

export function DayPicker({ label, day, minDay, onChange }: DayPickerProps): ReactNode {
  const language = useLanguage();
  const pickerProps = {
    value: dayjs(day).toDate(),
    minimumDate: dayjs(minDay).toDate(),
    onValueChange: (_event: unknown, date: Date): void => onChange(getLocalDay(date)),
  };
  if (Platform.OS === 'android') {
    return (
      <Button
        variant="secondary"
        icon="calendar-outline"
        accessibilityHint={label}
        label={formatDate(day, language)}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <View className="min-h-touch flex-row items-center">
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        locale={language}
        themeVariant="dark"
        accentColor={colors.thread}
      />
    </View>
  );
}
