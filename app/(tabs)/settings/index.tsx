import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportDataButton } from '@/components/account/ExportDataButton';
import { SignOutButton } from '@/components/account/SignOutButton';
import { PastCouples } from '@/components/couple/PastCouples';
import { UnlinkButton } from '@/components/couple/UnlinkButton';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { HelpCard } from '@/components/safety/HelpCard';
import { Button } from '@/components/shared/Button';
import { ChoiceGroup } from '@/components/shared/ChoiceGroup';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { Screen } from '@/components/shared/screen/Screen';
import { Section } from '@/components/shared/Section';
import { Caption } from '@/components/shared/Text';
import { appVersion } from '@/lib/settings';
import {
  LANGUAGE_PREFERENCES,
  setLanguagePreference,
  useLanguagePreference,
} from '@/lib/stores/languageStore';
import { useUser } from '@/lib/stores/userStore';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email } = useUser();
  const languagePreference = useLanguagePreference();
  return (
    <Screen isRoot title={t('settings.title')}>
      <NavigationCard
        icon="person-outline"
        title={t('account.editProfile')}
        description={[displayName, email].join('\n')}
        onPress={() => router.push('/settings/profile')}
      />
      <Section title={t('settings.language')}>
        <ChoiceGroup
          layout="inline"
          label={t('settings.language')}
          isLabelHidden
          options={LANGUAGE_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={languagePreference}
          onChange={setLanguagePreference}
        />
      </Section>
      <Section title={t('settings.safety')}>
        <HelpCard />
        <NavigationCard
          icon="ban-outline"
          title={t('invites.blocked')}
          onPress={() => router.push('/settings/blocked')}
        />
      </Section>
      <PastCouples features={['rules', 'quiz']} />
      <Section title={t('settings.account')}>
        <ExportDataButton />
        <SignOutButton />
        <UnlinkButton />
        <Button
          variant="danger"
          label={t('account.delete')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </Section>
      <LegalLinks />
      <Caption className="text-center">{t('settings.version', { version: appVersion })}</Caption>
    </Screen>
  );
}
