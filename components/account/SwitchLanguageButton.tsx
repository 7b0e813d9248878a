import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getOtherLanguage } from '@/domain/shared/language';
import { setLanguagePreference, useLanguage } from '@/lib/stores/languageStore';

import { Button } from '../shared/Button';

/** For use before sign-in, where Settings is out of reach. */
export function SwitchLanguageButton(): ReactNode {
  const { t } = useTranslation();
  const otherLanguage = getOtherLanguage(useLanguage());
  return (
    <Button
      variant="link"
      label={t(`settings.languages.${otherLanguage}`)}
      onPress={() => setLanguagePreference(otherLanguage)}
    />
  );
}
