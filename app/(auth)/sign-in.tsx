import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '@/components/account/BrandMark';
import { CredentialsForm } from '@/components/account/CredentialsForm';
import { SwitchLanguageButton } from '@/components/account/SwitchLanguageButton';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/screen/Screen';
import { signIn } from '@/lib/stores/accountStore';
import { useSessionStore } from '@/lib/stores/sessionStore';

export default function SignInRoute(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  return (
    <Screen isRoot logo={<BrandMark />} title={t('account.tagline')}>
      {hasExpired && <Notice kind="warning" message={t('failures.signedOut')} />}
      <CredentialsForm submitLabel={t('account.signIn')} onSubmit={signIn} />
      <Button
        variant="secondary"
        label={t('account.createAccount')}
        onPress={() => router.push('/sign-up')}
      />
      <Button
        variant="link"
        label={t('account.forgotPassword')}
        onPress={() => router.push('/reset-password')}
      />
      <SwitchLanguageButton />
    </Screen>
  );
}
