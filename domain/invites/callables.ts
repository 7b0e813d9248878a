import type { CallableTable } from '../shared/callable';

export const invitesCallables = {} as const satisfies CallableTable;
