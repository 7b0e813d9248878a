import type { CallableTable } from '../shared/callable';

export const accountCallables = {} as const satisfies CallableTable;
