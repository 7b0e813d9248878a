import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DISPLAY_NAME_MAX_LENGTH,
  GENDERS,
  profileFormSchema,
  type Profile,
} from '@/domain/account/profile';

import { ActionButton } from '../shared/action/ActionButton';
import { FormChoiceGroup } from '../shared/form/FormChoiceGroup';
import { FormTextField } from '../shared/form/FormTextField';
import { useValidatedForm } from '../shared/form/useValidatedForm';

interface ProfileFormProps {
  profile?: Profile;
  onSubmit: (profile: Profile) => Promise<void>;
}

export function ProfileForm({ profile, onSubmit }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: profileFormSchema,
    defaultValues: {
      displayName: profile?.displayName ?? '',
      birthYear: String(profile?.birthYear ?? ''),
      gender: profile?.gender ?? '',
    },
    onSubmit,
  });
  return (
    <>
      <FormTextField
        form={form}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        maxCharacters={DISPLAY_NAME_MAX_LENGTH}
      />
      <FormTextField
        form={form}
        name="birthYear"
        label={t('account.birthYear')}
        hint={t('account.birthYearHint')}
        inputMode="numeric"
      />
      <FormChoiceGroup
        form={form}
        name="gender"
        label={t('account.gender')}
        options={GENDERS.map((value) => ({ value, label: t(`account.genders.${value}`) }))}
      />
      <ActionButton action={form} label={t('account.saveProfile')} />
    </>
  );
}
