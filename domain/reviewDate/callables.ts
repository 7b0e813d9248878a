import type { CallableTable } from '../shared/callable';

export const reviewDateCallables = {} as const satisfies CallableTable;
