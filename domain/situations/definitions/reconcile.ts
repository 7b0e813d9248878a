import type { SituationDefinition } from '../definition';

/** The app owns these steps and their order. The model supplies only the text under each. */
export const RECONCILE_STEPS = ['calmDown', 'acknowledge', 'apologize', 'repairPlan'] as const;
type ReconcileStep = (typeof RECONCILE_STEPS)[number];

const STEP_INSTRUCTIONS: Record<ReconcileStep, string> = {
  calmDown: 'Calm down: if feelings still run high, a break of about twenty minutes (Gottman).',
  acknowledge:
    "Acknowledge: see the quarrel as a neutral outsider would, and name the partner's feelings (Finkel et al. 2013).",
  apologize:
    "Apologize specifically: own the user's part and offer repair, without excuses or asking for forgiveness (Lewicki et al. 2016).",
  repairPlan: 'Repair plan: one if-then plan for next time (Gollwitzer and Sheeran 2006).',
};

function buildInstructions(): string[] {
  return [
    'Help the user make up with their partner after the quarrel in "whatHappened".',
    'Write one entry for each of these steps, in this order:',
    ...RECONCILE_STEPS.map((step, index) => `${index + 1}. ${STEP_INSTRUCTIONS[step]}`),
    'Each "body" adapts its step to this quarrel and to "timeSince", with one sentence that the user could say in the chosen "tone".',
    'Take no side and diagnose nobody. Never ask the user to apologize for what they did not do.',
  ];
}

export const reconcileSituation = {
  fields: [
    { name: 'whatHappened', type: 'text', isRequired: true, isMultiline: true },
    {
      name: 'timeSince',
      type: 'choice',
      options: ['justNow', 'hoursAgo', 'daysAgo', 'weekOrMore'],
    },
    { name: 'tone', type: 'choice', options: ['gentle', 'sincere', 'lighthearted'] },
  ],
  layout: 'steps',
  entryCount: { min: RECONCILE_STEPS.length, max: RECONCILE_STEPS.length },
  buildInstructions,
} as const satisfies SituationDefinition;
