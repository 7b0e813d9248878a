import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { settings } from '@/lib/settings';

import type { LegalPage } from './LegalLinks';
import { Screen } from '../shared/screen/Screen';
import { Section } from '../shared/Section';
import { Text } from '../shared/Text';

export function LegalScreen({ page }: { page: LegalPage }): ReactNode {
  const { t } = useTranslation();
  const sections: { heading: string; body: string }[] = Object.values(
    t(`legal.${page}.sections`, { returnObjects: true }),
  );
  const operator = [settings.OPERATOR_NAME, settings.OPERATOR_CONTACT].filter(Boolean).join('\n');
  const operatorSection = {
    heading: t('legal.operator'),
    body: operator || t('legal.operatorUnknown'),
  };
  return (
    <Screen title={t(`legal.${page}.title`)}>
      {[...sections, operatorSection].map(({ heading, body }) => (
        <Section key={heading} title={heading}>
          <Text selectable>{body}</Text>
        </Section>
      ))}
    </Screen>
  );
}
