import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { exportUserData } from '@/lib/stores/dataExport';
import { useUser } from '@/lib/stores/userStore';

import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';

export function ExportDataButton(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const action = useAction(() => exportUserData(user));
  return (
    <ActionButton
      action={action}
      variant="secondary"
      icon="download-outline"
      label={t('account.exportData')}
    />
  );
}
