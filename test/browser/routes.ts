import { readdirSync } from 'node:fs';

import { createCouple, fetchCouple } from '@/dev/seed/couples';
import { seedHistory } from '@/dev/seed/sampleData';
import { createSavedSuggestion } from '@/dev/seed/situations';

/** The URL patterns of the route files in `directory`, such as `/quiz/rounds/[roundId]`. */
export function listRoutePatterns(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`)
    .sort();
}

/** Creates a user who has data for every route, and a function that fills a pattern with it. */
export async function seedRoutes(...people) {
  const couple = await createCouple(...people);
  await seedHistory(couple);
  const { pendingProposal, lastDoneQuizRoundId } = await fetchCouple(couple.coupleId);
  const params = {
    kind: 'date',
    proposalId: pendingProposal.id,
    requestId: await createSavedSuggestion(couple.invitee),
    roundId: lastDoneQuizRoundId,
    topic: 'money',
    versionNo: 1,
  };
  return {
    couple,
    user: couple.invitee,
    getPath: (pattern) => pattern.replace(/\[(\w+)\]/, (_match, name) => params[name]),
  };
}
