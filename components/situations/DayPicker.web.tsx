import type { ReactNode } from 'react';

import type { DayPickerProps } from './DayPicker';
import { useTextClass } from '../shared/Text';

export function DayPicker({ label, day, minDay, onChange }: DayPickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={day}
      min={minDay}
      onChange={(event) => onChange(event.target.value)}
      className={`min-h-control rounded-field border border-outline bg-surface px-4 text-text ${useTextClass('body')}`}
    />
  );
}
