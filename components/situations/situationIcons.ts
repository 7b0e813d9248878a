import type { SituationKind } from '@/domain/situations/definitions';

import type { IconName } from '../shared/Icon';

export const SITUATION_ICONS: Record<SituationKind, IconName> = {
  date: 'map-outline',
  gift: 'gift-outline',
  reconcile: 'partly-sunny-outline',
};
