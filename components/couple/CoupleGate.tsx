import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCoupleIds } from '@/domain/account/user';
import { openInTab } from '@/lib/navigation';
import { createReady, useUnavailable } from '@/lib/stores/core/loadable';
import { useCouple } from '@/lib/stores/coupleStore';
import { useUser } from '@/lib/stores/userStore';

import { CoupleContext, useCoupleView } from './CoupleContext';
import { PastCouples } from './PastCouples';
import type { CoupleFeature } from '../../domain/couple/history';
import { Button } from '../shared/Button';
import { FallbackScreen, Screen } from '../shared/screen/Screen';
import type { FrameProps } from '../shared/screen/ScreenFrame';
import { StatusCard } from '../shared/StatusCard';

interface CoupleGateProps extends FrameProps {
  feature: CoupleFeature;
  children: ReactNode;
}

/** A tab's root follows the active couple. Other screens keep theirs, so unlinking loses no text. */
function useScreenCoupleId(isRoot: boolean): string | null {
  const activeId = useUser().coupleId;
  const requestedId = useLocalSearchParams<{ coupleId?: string }>().coupleId;
  const [firstActiveId, setFirstActiveId] = useState(activeId);
  if (activeId && !firstActiveId) setFirstActiveId(activeId);
  return isRoot ? activeId : (requestedId ?? firstActiveId);
}

/** Provides the screen's couple, or shows the locked state to a solo user. */
export function CoupleGate({ feature, children, ...frameProps }: CoupleGateProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const coupleId = useScreenCoupleId(frameProps.isRoot ?? false);
  const view = useCoupleView(useCouple(coupleId));
  const unavailable = useUnavailable();
  const screenProps = { ...frameProps, title: t(`${feature}.title`) };

  if (view) {
    return (
      <CoupleContext key={coupleId} value={view}>
        {children}
      </CoupleContext>
    );
  }
  if (coupleId) {
    return (
      <FallbackScreen
        {...screenProps}
        state={getCoupleIds(user).includes(coupleId) ? unavailable : createReady(null)}
      />
    );
  }
  return (
    <Screen {...screenProps}>
      <StatusCard
        icon="lock-closed-outline"
        title={t('couple.locked')}
        description={t(`${feature}.lockedHelp`)}
      >
        <Button label={t('invites.linkWithPartner')} onPress={() => openInTab('/link')} />
      </StatusCard>
      <PastCouples features={[feature]} />
    </Screen>
  );
}
