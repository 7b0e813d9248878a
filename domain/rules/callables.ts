import type { CallableTable } from '../shared/callable';

export const rulesCallables = {} as const satisfies CallableTable;
