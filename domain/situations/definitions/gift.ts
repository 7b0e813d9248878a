import type { SituationDefinition, SituationInputs } from '../definition';

function buildInstructions({ budget }: SituationInputs): string[] {
  return [
    'Suggest distinct gifts for the "recipient", for the given "occasion".',
    `Each idea must cost at most ${budget} yen. If that is 0, suggest gifts of time or things that the user can make.`,
    'Include at least one experience: experiences strengthen a relationship more than objects do (Chan and Mogilner 2017).',
    'Each entry is one idea. Its "label" is the kind of gift, such as "Experience", and its "body" says why it suits their "interests".',
  ];
}

export const giftSituation = {
  fields: [
    {
      name: 'recipient',
      type: 'choice',
      options: ['partner', 'parent', 'partnersParent', 'child', 'sibling', 'friend', 'colleague'],
    },
    { name: 'occasion', type: 'text', isRequired: true, isMultiline: false },
    { name: 'budget', type: 'yen' },
    { name: 'interests', type: 'text', isRequired: false, isMultiline: true },
  ],
  layout: 'ideas',
  entryCount: { min: 2, max: 5 },
  buildInstructions,
} as const satisfies SituationDefinition;
