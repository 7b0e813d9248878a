import { coupleSchema, type Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';

import { watchDocument } from './documents';
import type { Observer, Unsubscribe } from '../firebase/client';

export function watchCouple(coupleId: string, observer: Observer<Couple | null>): Unsubscribe {
  return watchDocument({ path: paths.couple(coupleId), schema: coupleSchema }, observer);
}
