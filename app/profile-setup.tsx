import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountForm } from '@/components/account/DeleteAccountForm';
import { ProfileForm } from '@/components/account/ProfileForm';
import { SignOutButton } from '@/components/account/SignOutButton';
import { UnavailableCard } from '@/components/shared/LoadBoundary';
import { Screen } from '@/components/shared/screen/Screen';
import { useUnavailable } from '@/lib/stores/core/loadable';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { createProfile } from '@/lib/stores/userStore';

/** Where a signed-in user stays until the device has their profile. */
export default function ProfileSetupRoute(): ReactNode {
  const { t } = useTranslation();
  const { identity, profileAbsence } = useSessionStore();
  const unavailable = useUnavailable();

  if (identity && profileAbsence === 'notCreated') {
    return (
      <Screen isRoot title={t('account.profileSetup')} subtitle={t('account.profileSetupHelp')}>
        <ProfileForm onSubmit={(profile) => createProfile(identity, profile)} />
        <SignOutButton />
      </Screen>
    );
  }
  if (profileAbsence === 'deleted') {
    return (
      <Screen isRoot title={t('account.finishDeletion')} subtitle={t('account.finishDeletionHelp')}>
        <DeleteAccountForm />
        <SignOutButton />
      </Screen>
    );
  }
  return (
    <Screen isRoot title={t('shell.appName')}>
      <UnavailableCard state={unavailable} />
      {unavailable.status !== 'loading' && <SignOutButton />}
    </Screen>
  );
}
