/** Bytes of device storage per collection. Android allows 6 MB in all and about 2 MB per entry. */
export const CACHE_BUDGETS = {
  ruleProposals: 1_600_000,
  quizRounds: 700_000,
  questionnaires: 200_000,
  situationRequests: 500_000,
};
