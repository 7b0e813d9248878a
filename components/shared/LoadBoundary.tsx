import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { Loadable, Unavailable } from '@/lib/stores/core/loadable';

import { Button } from './Button';
import { StatusCard } from './StatusCard';
import { Caption } from './Text';
import { useTone } from './tone';

export function LoadingIndicator({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const color = colors[useTone()];
  return (
    <View role="status" className="items-center gap-3 py-10">
      <ActivityIndicator aria-hidden color={color} />
      <Caption className="text-center">{label ?? t('common.loading')}</Caption>
    </View>
  );
}

export function UnavailableCard({ state }: { state: Unavailable }): ReactNode {
  const { t } = useTranslation();
  switch (state.status) {
    case 'loading':
      return <LoadingIndicator />;
    case 'offline':
      return (
        <StatusCard
          icon="cloud-offline-outline"
          title={t('common.needsConnection')}
          description={t('common.needsConnectionHelp')}
        />
      );
    case 'failed':
      return (
        <StatusCard
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.loadFailed')}
          description={t('common.loadFailedHelp')}
        >
          <Button label={t('common.retry')} onPress={state.retry} />
        </StatusCard>
      );
  }
}

export function NotFoundCard({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusCard
      icon="compass-outline"
      title={t('common.notFound')}
      description={t('common.notFoundHelp')}
    >
      {children}
    </StatusCard>
  );
}

interface LoadBoundaryProps<Value> {
  state: Loadable<Value>;
  children: (value: Value) => ReactNode;
}

export function LoadBoundary<Value>({ state, children }: LoadBoundaryProps<Value>): ReactNode {
  return state.status === 'ready' ? children(state.value) : <UnavailableCard state={state} />;
}
