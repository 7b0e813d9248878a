import type { CallableTable } from '../shared/callable';

export const situationsCallables = {} as const satisfies CallableTable;
