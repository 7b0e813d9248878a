import { z } from 'zod/v3';

import type { SituationDefinition } from '../definition';
import { dateSituation } from './date';
import { giftSituation } from './gift';
import { reconcileSituation } from './reconcile';

export const situationKindSchema = z.enum(['date', 'gift', 'reconcile']);
export type SituationKind = z.infer<typeof situationKindSchema>;

export const SITUATIONS = {
  date: dateSituation,
  gift: giftSituation,
  reconcile: reconcileSituation,
} as const satisfies Record<SituationKind, SituationDefinition>;

/** The defined fields with their literal names and options, from which locale keys are typed. */
export type DefinedField = (typeof SITUATIONS)[SituationKind]['fields'][number];
