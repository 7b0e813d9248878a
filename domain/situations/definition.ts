export type SituationField =
  | { name: string; type: 'choice'; options: readonly string[] }
  | { name: string; type: 'text'; isRequired: boolean; isMultiline: boolean }
  | { name: string; type: 'age' | 'yen' | 'day' };

/** Form values, keyed by field name. */
export type SituationInputs = Record<string, string>;

/** All that is particular to one situation. The form, schema and result screen derive from it. */
export interface SituationDefinition {
  fields: readonly SituationField[];
  /** How the suggestion's entries are shown. `steps` are the fixed reconciliation steps. */
  layout: 'timeline' | 'ideas' | 'steps';
  entryCount: { min: number; max: number };
  /** The task for the model. Must not contain free-text inputs, which are passed as data. */
  buildInstructions: (inputs: SituationInputs) => string[];
}
