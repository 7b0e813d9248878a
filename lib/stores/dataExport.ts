import { z } from 'zod/v3';

import { getCoupleIds, type User } from '@/domain/account/user';

import { couples } from './coupleStore';
import { personalityResults } from './personalityStore';
import { questionnaires } from './questionnaireStore';
import { quizRounds } from './quizStore';
import { ruleProposals } from './rulesStore';
import { savedSuggestions } from './savedSuggestionsStore';
import { callFunction } from '../firestore/callFunction';
import { fetchAll } from '../firestore/revisedCollections';
import { exportJson } from '../platform/fileExport';
import { listKeys, readEntry } from '../storage/entries';
import { getAreaPrefix } from '../storage/keys';

const EXPORT_FORMAT_VERSION = 1;

async function fetchCoupleData(coupleId: string): Promise<object> {
  return {
    id: coupleId,
    ...couples.get(coupleId),
    ruleProposals: await fetchAll(ruleProposals.getSource(coupleId)),
    quizRounds: await fetchAll(quizRounds.getSource(coupleId)),
    questionnaires: await fetchAll(questionnaires.getSource(coupleId)),
  };
}

/** A damaged draft is exported as null, so that it cannot block the export. */
async function readDrafts(userId: string): Promise<Record<string, unknown>> {
  const prefix = getAreaPrefix(userId, 'drafts');
  const drafts: Record<string, unknown> = {};
  for (const key of await listKeys(prefix)) {
    drafts[key.slice(prefix.length)] = await readEntry(key, z.unknown()).catch(() => null);
  }
  return drafts;
}

/** Shares one JSON file with all that the server and this device hold for `user`. */
export async function exportUserData(user: User): Promise<void> {
  const [privateRecords, situationRequests, coupleData] = await Promise.all([
    callFunction('getPrivateRecords', {}),
    fetchAll(savedSuggestions.getSource(user.id)),
    Promise.all(getCoupleIds(user).map(fetchCoupleData)),
  ]);
  const data = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: Date.now(),
    user,
    personalityResult: (await personalityResults.load(user.id))?.result ?? null,
    situationRequests,
    couples: coupleData,
    ...privateRecords,
    drafts: await readDrafts(user.id),
  };
  await exportJson('koyubi-data', JSON.stringify(data));
}
