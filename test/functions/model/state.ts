import { createCoupleId } from '@/domain/couple/coupleId';

import { fetchCollection, fetchData } from '../../emulator/inspection';

/** All that the database holds for three accounts. */
export async function fetchState(accounts) {
  const coupleIds = accounts.map(({ id }, index) => createCoupleId(id, accounts.at(index - 1).id));
  const users = await Promise.all(accounts.map(({ id }) => fetchData(`users/${id}`)));
  const couples = await Promise.all(
    coupleIds.map(async (id) => {
      const [couple, proposals, rounds, questionnaireDocuments] = await Promise.all([
        fetchData(`couples/${id}`),
        ...['ruleProposals', 'quizRounds', 'questionnaires'].map((name) =>
          fetchCollection(`couples/${id}/${name}`),
        ),
      ]);
      return couple && { ...couple, proposals, rounds, questionnaireDocuments };
    }),
  );
  return { users, couples: couples.filter(Boolean) };
}

function getIdsWithStatus(documents, ...statuses) {
  return documents
    .filter(({ status }) => statuses.includes(status))
    .map(({ id }) => id)
    .sort();
}

const toList = (id) => (id ? [id] : []);

/** `knownVersions` accumulates every approved version seen so far, keyed by id. */
export function expectInvariants({ users, couples }, knownVersions) {
  for (const user of users) {
    const ownCouples = couples.filter(({ memberIds }) => memberIds.includes(user.id));
    expect(getIdsWithStatus(ownCouples, 'active')).toEqual(toList(user.coupleId));
  }

  for (const couple of couples) {
    expect(getIdsWithStatus(couple.proposals, 'pending')).toEqual(
      toList(couple.pendingProposal?.id),
    );
    expect(getIdsWithStatus(couple.rounds, 'writing', 'answering')).toEqual(
      toList(couple.openQuizRound?.id),
    );
    const openQuestionnaireIds = getIdsWithStatus(couple.questionnaires, 'open');
    expect(getIdsWithStatus(couple.questionnaireDocuments, 'open')).toEqual(openQuestionnaireIds);
    if (couple.status === 'unlinked') {
      expect([couple.pendingProposal, couple.openQuizRound, openQuestionnaireIds]).toEqual([
        null,
        null,
        [],
      ]);
    }

    const versionNumbers = couple.proposals
      .flatMap(({ versionNo }) => versionNo ?? [])
      .sort((first, second) => first - second);
    expect(versionNumbers).toEqual(
      Array.from({ length: couple.activeVersionNo }, (_, index) => index + 1),
    );
  }

  const versions = couples
    .flatMap(({ proposals }) => proposals)
    .filter(({ status }) => status === 'approved');
  expect(versions).toEqual(expect.arrayContaining([...knownVersions.values()]));
  for (const version of versions) knownVersions.set(version.id, version);
}
