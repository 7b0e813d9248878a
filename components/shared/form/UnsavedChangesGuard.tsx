import { useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Form } from './useValidatedForm';
import { useAction } from '../action/useAction';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

/** Asks before leaving a changed form that has no stored draft. */
export function UnsavedChangesGuard<Values>({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasChanges = useStore(
    form.api.store,
    ({ isDefaultValue, isSubmitted }) => !isDefaultValue && !isSubmitted,
  );
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const leave = useAction(() => blockedAction && navigation.dispatch(blockedAction), {
    worksOffline: true,
  });
  usePreventRemove(hasChanges || form.failure !== null, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t('common.leaveTitle')}
      message={t('common.leaveHelp')}
      confirmLabel={t('common.confirmLeave')}
      isDestructive
      action={leave}
      onClose={() => setBlockedAction(null)}
    />
  );
}
