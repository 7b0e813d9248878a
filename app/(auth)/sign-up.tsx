import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CredentialsForm } from '@/components/account/CredentialsForm';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Screen } from '@/components/shared/screen/Screen';
import { Caption } from '@/components/shared/Text';
import { signUp } from '@/lib/stores/accountStore';

export default function SignUpRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.createAccount')} subtitle={t('account.signUpHelp')}>
      <CredentialsForm isNewPassword submitLabel={t('account.signUp')} onSubmit={signUp} />
      <Caption className="text-center">{t('account.signUpTerms')}</Caption>
      <LegalLinks />
    </Screen>
  );
}
