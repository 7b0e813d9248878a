import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Block } from '@/domain/invites/invite';
import { sendCommand } from '@/lib/stores/sendCommand';

import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { Card } from '../shared/Card';
import { Caption, Text } from '../shared/Text';

export function BlockCard({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const unblock = useAction(() => sendCommand('unblockUser', { blockedId: block.blockedId }));
  return (
    <Card>
      <Text variant="strong">{block.blockedName}</Text>
      <Caption>{block.blockedEmail}</Caption>
      <ActionButton action={unblock} variant="secondary" label={t('invites.unblock')} />
    </Card>
  );
}
