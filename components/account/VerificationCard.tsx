import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sendVerificationMail } from '@/lib/stores/accountStore';

import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { Button } from '../shared/Button';
import { showToast } from '../shared/overlays/overlayHost';
import { StatusCard } from '../shared/StatusCard';

export function VerificationCard({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const resend = useAction(async () => {
    await sendVerificationMail();
    showToast(t('account.mailSent'));
  });
  return (
    <StatusCard
      icon="mail-unread-outline"
      title={t('account.verify')}
      description={t('account.verifyHelp', { email })}
    >
      <ActionButton action={resend} variant="secondary" label={t('account.resend')} />
      <Button
        variant="link"
        label={t('account.correctEmail')}
        onPress={() => router.push('/correct-email')}
      />
    </StatusCard>
  );
}
