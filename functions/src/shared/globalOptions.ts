import { FUNCTIONS_REGION } from '@/domain/shared/callable';
import { setGlobalOptions } from 'firebase-functions/options';

/** Per function; bounds the cost of a traffic spike. */
export const MAX_INSTANCES = 20;

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCES });
