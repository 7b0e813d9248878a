import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountForm } from '@/components/account/DeleteAccountForm';
import { ExportDataButton } from '@/components/account/ExportDataButton';
import { Card } from '@/components/shared/Card';
import { Quote } from '@/components/shared/Quote';
import { Screen } from '@/components/shared/screen/Screen';

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.delete')} subtitle={t('account.deleteHelp')}>
      <Card>
        <Quote label={t('account.deletedDataLabel')}>{t('account.deletedData')}</Quote>
        <Quote label={t('account.keptDataLabel')}>{t('account.keptData')}</Quote>
        <ExportDataButton />
      </Card>
      <DeleteAccountForm />
    </Screen>
  );
}
