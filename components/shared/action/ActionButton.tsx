import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FailureNotice } from './FailureNotice';
import { Button, type ButtonProps } from '../Button';
import type { Action } from './useAction';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  action: Action<[]>;
}

/** Runs `action`, and shows its failure above the button. */
export function ActionButton({
  action,
  isDisabled,
  className = '',
  ...buttonProps
}: ActionButtonProps): ReactNode {
  return (
    <View className={`gap-3 ${className}`}>
      {action.failure && <FailureNotice failure={action.failure} />}
      <Button
        {...buttonProps}
        onPress={action.run}
        isBusy={action.isBusy}
        isDisabled={isDisabled || !action.isAvailable}
      />
    </View>
  );
}
