import type { CallableTable } from '../shared/callable';

export const quizCallables = {} as const satisfies CallableTable;
