import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { getSelectionClass, Selectable } from './Selectable';
import { Text } from './Text';

export interface ChoiceGroupProps<Value extends string> {
  label: string;
  /** For a group whose label already stands above it as a heading. */
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `inline` suits a few short labels. */
  layout?: 'list' | 'inline';
}

export function ChoiceGroup<Value extends string>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  layout = 'list',
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View className="gap-2">
      {!isLabelHidden && <Text variant="caption">{label}</Text>}
      <View
        role="radiogroup"
        aria-label={label}
        className={layout === 'inline' ? 'flex-row flex-wrap gap-2' : 'gap-2'}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Selectable
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={isSelected}
              onSelect={() => onChange(option.value)}
              className={`max-w-full flex-row items-center gap-2 rounded-field py-3 pl-3 pr-4 ${getSelectionClass(isSelected)}`}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? 'thread' : 'muted'}
              />
              <Text className="shrink">{option.label}</Text>
            </Selectable>
          );
        })}
      </View>
    </View>
  );
}
