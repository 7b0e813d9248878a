import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../action/ActionButton';
import type { Action } from '../action/useAction';
import { Button } from '../Button';
import { ScrollArea } from '../screen/ScrollArea';
import { Text } from '../Text';
import { ModalFrame } from './ModalFrame';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  children?: ReactNode;
}

interface ConfirmDialogProps extends Confirmation {
  action: Action<[]>;
  onClose: () => void;
}

/** Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  action,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  function cancelDialog(): void {
    action.clearFailure();
    onClose();
  }

  return (
    <ModalFrame title={title} onClose={cancelDialog}>
      <View
        className="w-full max-w-content flex-1 justify-center self-center p-4"
        style={{ marginTop: top, marginBottom: bottom }}
      >
        <View className="shrink overflow-hidden rounded-card border border-divider bg-card">
          <ScrollArea contentClassName="gap-4 p-6">
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            <Text color="muted">{message}</Text>
            {children}
            <View className="gap-2">
              <ActionButton
                action={action}
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
              />
              <Button variant="secondary" label={t('common.notNow')} onPress={cancelDialog} />
            </View>
          </ScrollArea>
        </View>
      </View>
    </ModalFrame>
  );
}
