import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockCard } from '@/components/invites/BlockCard';
import { LoadBoundary } from '@/components/shared/LoadBoundary';
import { Screen } from '@/components/shared/screen/Screen';
import { StatusCard } from '@/components/shared/StatusCard';
import { useBlocks } from '@/lib/stores/invitesStore';

export default function BlockedPeopleRoute(): ReactNode {
  const { t } = useTranslation();
  const emptyState = (
    <StatusCard
      icon="ban-outline"
      title={t('invites.noneBlocked')}
      description={t('invites.noneBlockedHelp')}
    />
  );
  return (
    <Screen title={t('invites.blocked')}>
      <LoadBoundary state={useBlocks()}>
        {(blocks) =>
          blocks.length === 0
            ? emptyState
            : blocks.map((block) => <BlockCard key={block.blockedId} block={block} />)
        }
      </LoadBoundary>
    </Screen>
  );
}
