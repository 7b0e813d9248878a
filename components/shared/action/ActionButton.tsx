import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getUsageResetTime } from '@/domain/account/usage';
import { formatTime } from '@/domain/shared/format';
import type { FailureCode } from '@/lib/failure';
import { useLanguage } from '@/lib/stores/languageStore';

import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { useNow } from '../useNow';
import type { Action } from './useAction';

export function FailureNotice({ failure }: { failure: FailureCode }): ReactNode {
  const { t } = useTranslation();
  const resetTime = formatTime(getUsageResetTime(useNow()), useLanguage());
  return <Notice kind="error" message={t(`failures.${failure}`, { resetTime })} />;
}

interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy' | 'isDisabled'> {
  action: Action<[]>;
}

/** Runs `action`, and shows its failure above the button. */
export function ActionButton({
  action,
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
        isDisabled={!action.isAvailable}
      />
    </View>
  );
}
