import { coupleSchema, type Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';

import type { Observer, Unsubscribe } from '../firebase/client';
import { watchDocument } from './documents';

export function watchCouple(coupleId: string, observer: Observer<Couple | null>): Unsubscribe {
  return watchDocument({ path: paths.couple(coupleId), schema: coupleSchema }, observer);
}
