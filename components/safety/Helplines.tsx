import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { HELPLINE_REGIONS, type Helpline } from '@/domain/safety/helplines';
import { useLanguage } from '@/lib/stores/languageStore';

import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { Card } from '../shared/Card';
import { Notice } from '../shared/Notice';
import { Section } from '../shared/Section';
import { Caption, Text } from '../shared/Text';

function HelplineRow({ helpline: { label, number, channel } }: { helpline: Helpline }): ReactNode {
  const language = useLanguage();
  const contact = useAction(() => Linking.openURL(`${channel}:${number.replace(/\D/g, '')}`), {
    worksOffline: true,
  });
  return (
    <View>
      <Caption color="text">{label[language]}</Caption>
      {channel === 'manual' ? (
        <Text selectable variant="strong" className="py-2">
          {number}
        </Text>
      ) : (
        <ActionButton
          action={contact}
          variant="link"
          className="self-start"
          icon={channel === 'sms' ? 'chatbubble-outline' : 'call-outline'}
          label={number}
        />
      )}
    </View>
  );
}

export function Helplines(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <Text>{t('safety.help')}</Text>
      <Notice message={t('safety.privacy')} />
      {HELPLINE_REGIONS.map(({ name, helplines }) => (
        <Section key={name.en} title={name[language]}>
          <Card>
            {helplines.map((helpline) => (
              <HelplineRow key={helpline.number} helpline={helpline} />
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}
