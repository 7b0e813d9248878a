import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { retrySync, useConnection, useHasSyncFailed } from '@/lib/stores/connectionStore';
import { useIdentity } from '@/lib/stores/sessionStore';

import { Button } from '../Button';
import { Notice } from '../Notice';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useConnection() === 'offline';
  const isSignedIn = useIdentity() !== null;
  const hasSyncFailed = useHasSyncFailed();
  if (!isOffline && !hasSyncFailed) return null;
  return (
    <View className="px-gutter pb-1 pt-3">
      {isOffline ? (
        <Notice
          kind="warning"
          message={isSignedIn ? t('common.offline') : t('common.offlineSignedOut')}
        />
      ) : (
        <Notice kind="error" message={t('common.syncFailed')}>
          <Button
            variant="link"
            className="self-start"
            label={t('common.retry')}
            onPress={retrySync}
          />
        </Notice>
      )}
    </View>
  );
}
