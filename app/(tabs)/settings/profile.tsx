import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/account/ProfileForm';
import { showToast } from '@/components/shared/overlays/overlayHost';
import { Screen } from '@/components/shared/screen/Screen';
import type { Profile } from '@/domain/account/profile';
import { goBack } from '@/lib/navigation';
import { updateProfile, useUser } from '@/lib/stores/userStore';

export default function EditProfileRoute(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();

  async function saveProfile(profile: Profile): Promise<void> {
    await updateProfile(user.id, profile);
    showToast(t('account.profileSaved'));
    goBack();
  }

  return (
    <Screen title={t('account.editProfile')}>
      <ProfileForm profile={user} onSubmit={saveProfile} />
    </Screen>
  );
}
