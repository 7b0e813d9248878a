import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Selectable
      role="checkbox"
      label={label}
      isSelected={isChecked}
      onSelect={() => onChange(!isChecked)}
      className="flex-row items-center gap-3"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        color={isChecked ? 'thread' : 'muted'}
      />
      <Text className="flex-1">{label}</Text>
    </Selectable>
  );
}
