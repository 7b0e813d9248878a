import type { CallableTable } from '../shared/callable';

export const questionnaireCallables = {} as const satisfies CallableTable;
