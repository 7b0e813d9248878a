import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStorageFault, type DeviceStore } from '@/lib/stores/core/deviceStore';

import { useCoupleContext } from './CoupleContext';
import { Notice } from '../shared/Notice';

/** Tells the writer of a draft that it is not saved, or that the couple was unlinked. */
export function DraftNotices<Draft>({
  store,
  draftId,
}: {
  store: DeviceStore<Draft>;
  draftId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { couple } = useCoupleContext();
  const fault = useStorageFault(store, draftId);
  return (
    <>
      {fault && <Notice kind="error" message={t(`common.draftFaults.${fault}`)} />}
      {couple.status === 'unlinked' && (
        <Notice kind="warning" message={t('couple.unlinkedWhileEditing')} />
      )}
    </>
  );
}
