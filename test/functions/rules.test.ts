import { callAs } from '@/dev/seed/callAs';
import { createCouple, fetchCouple } from '@/dev/seed/couples';
import {
  agreeOnVersion,
  createCustomAnswer,
  createSubmitRequest,
  createTemplateAnswer,
  submitProposal,
} from '@/dev/seed/rules';

import { fetchCollection, fetchData } from '../emulator/inspection';
import { getOutcome, getSortedOutcomes } from './support/outcomes';

const jointAccounts = createTemplateAnswer('accounts', { optionId: 'joint' });
const separateAccounts = createTemplateAnswer('accounts', { optionId: 'separate' });
const customRule = createCustomAnswer('Sundays', 'We eat breakfast together.');

let couple, coupleId, proposer, reviewer;
beforeEach(async () => {
  couple = await createCouple();
  ({ coupleId, inviter: proposer, invitee: reviewer } = couple);
});

const fetchProposal = ({ proposalId }) =>
  fetchData(`couples/${coupleId}/ruleProposals/${proposalId}`);

describe('submitProposal', () => {
  test("writes a template item's wording from the bank, not from the client", async () => {
    const forgedText = { en: 'Forged', ja: 'Forged' };
    const request = await submitProposal(couple, {
      items: [{ ...jointAccounts, wording: { title: forgedText, clause: forgedText } }],
    });
    expect((await fetchProposal(request)).items[0].wording.title).toEqual({
      en: 'Bank accounts',
      ja: '口座の持ち方',
    });
  });

  test.each([
    ['no items', { items: [] }, 'noItems'],
    ['an unanswered required question', { skippedQuestionIds: [] }, 'requiredUnanswered'],
    ['an unknown option', { items: [{ ...jointAccounts, optionId: 'unknown' }] }, 'invalidRequest'],
    [
      'a non-member',
      { items: [createTemplateAnswer('meals', { optionId: 'one-member', memberId: 'stranger' })] },
      'invalidRequest',
    ],
    [
      'a custom rule under a question id',
      { items: [{ ...customRule, key: 'accounts' }] },
      'invalidRequest',
    ],
    [
      'a custom rule with an option',
      { items: [{ ...customRule, optionId: 'joint', body: '' }] },
      'invalidRequest',
    ],
    ['a duplicate key', { items: [jointAccounts, separateAccounts] }, 'invalidRequest'],
    [
      'an overlong body',
      { items: [createCustomAnswer('Title', 'x'.repeat(1001))] },
      'invalidRequest',
    ],
    [
      '101 items',
      { items: Array.from({ length: 101 }, () => createCustomAnswer('Title', 'Body')) },
      'invalidRequest',
    ],
    ['a future base version', { baseVersionNo: 1 }, 'invalidRequest'],
  ])('refuses %s', async (_description, overrides, expected) => {
    expect(await getOutcome(submitProposal(couple, overrides))).toBe(expected);
  });

  test('stores the largest valid proposal', async () => {
    const text = { title: '😀'.repeat(60), body: '😀'.repeat(1000) };
    const items = Array.from({ length: 100 }, () =>
      createCustomAnswer(text.title, text.body, { translation: { language: 'ja', ...text } }),
    );
    expect((await agreeOnVersion(couple, { items })).items).toHaveLength(100);
  });

  test('refuses a proposal that changes nothing', async () => {
    await agreeOnVersion(couple);
    expect(await getOutcome(submitProposal(couple, { baseVersionNo: 1 }))).toBe('noChanges');
  });

  test('counts a changed household as a change', async () => {
    await agreeOnVersion(couple);
    const household = { coupleKind: 'married', includesChildren: true };
    expect(await getOutcome(submitProposal(couple, { baseVersionNo: 1, household }))).toBe('ok');
  });

  test('refuses a used id with different content', async () => {
    const { proposalId } = await submitProposal(couple);
    expect(
      await getOutcome(submitProposal(couple, { proposalId, items: [separateAccounts] })),
    ).toBe('idConflict');
  });

  test('of two simultaneous proposals, one is refused', async () => {
    const calls = [proposer, reviewer].map((account) =>
      callAs(account, 'submitProposal', createSubmitRequest(coupleId)),
    );
    expect(await getSortedOutcomes(calls)).toEqual(['ok', 'proposalPending']);
  });
});

describe('approveProposal', () => {
  test('makes the proposal the next active version', async () => {
    await agreeOnVersion(couple);
    const version = await agreeOnVersion(couple, { baseVersionNo: 1, items: [separateAccounts] });
    expect(await fetchCouple(coupleId)).toMatchObject({
      activeVersionNo: 2,
      activeVersionId: version.id,
      pendingProposal: null,
    });
  });

  test('stamps each rule with the version since which it is unchanged', async () => {
    await agreeOnVersion(couple, { items: [jointAccounts, customRule] });
    const { items } = await agreeOnVersion(couple, {
      baseVersionNo: 1,
      items: [separateAccounts, customRule],
    });
    expect(items.map(({ sinceVersionNo }) => sinceVersionNo)).toEqual([2, 1]);
  });

  test('gives equal fingerprints to equal content only', async () => {
    const first = await agreeOnVersion(couple, { items: [jointAccounts] });
    const second = await agreeOnVersion(couple, { baseVersionNo: 1, items: [separateAccounts] });
    const third = await agreeOnVersion(couple, { baseVersionNo: 2, items: [jointAccounts] });
    expect(second.fingerprint).not.toBe(first.fingerprint);
    expect(third.fingerprint).toBe(first.fingerprint);
  });

  test('refuses a stale proposal and commits it as superseded', async () => {
    await agreeOnVersion(couple);
    const request = await submitProposal(couple, { baseVersionNo: 0, items: [separateAccounts] });
    expect(await getOutcome(callAs(reviewer, 'approveProposal', request))).toBe(
      'proposalSuperseded',
    );
    expect(await fetchProposal(request)).toMatchObject({ status: 'superseded', versionNo: null });
  });

  test('racing a withdrawal, exactly one succeeds', async () => {
    const request = await submitProposal(couple);
    const calls = [
      callAs(reviewer, 'approveProposal', request),
      callAs(proposer, 'withdrawProposal', request),
    ];
    expect(await getSortedOutcomes(calls)).toEqual(['ok', 'proposalNotPending']);
  });
});

test('rejectProposal stores the reason and leaves the active version', async () => {
  const request = await submitProposal(couple);
  expect(
    await callAs(reviewer, 'rejectProposal', { ...request, reason: ' Not yet ' }),
  ).toMatchObject({
    proposal: { status: 'rejected', rejectReason: 'Not yet' },
    couple: { activeVersionNo: 0, pendingProposal: null },
  });
});

test.each(['approveProposal', 'rejectProposal'])('%s refuses the proposer', async (name) => {
  const request = await submitProposal(couple);
  expect(await getOutcome(callAs(proposer, name, { ...request, reason: '' }))).toBe('notReviewer');
});

test('withdrawProposal refuses the reviewer', async () => {
  expect(await getOutcome(callAs(reviewer, 'withdrawProposal', await submitProposal(couple)))).toBe(
    'notProposer',
  );
});

test('an approved version cannot be rejected', async () => {
  const { id: proposalId } = await agreeOnVersion(couple);
  expect(
    await getOutcome(callAs(reviewer, 'rejectProposal', { coupleId, proposalId, reason: '' })),
  ).toBe('proposalNotPending');
});

describe('a counter-proposal', () => {
  let original, counter;
  beforeEach(async () => {
    original = await submitProposal(couple);
    counter = createSubmitRequest(coupleId, {
      items: [separateAccounts],
      counterToId: original.proposalId,
    });
  });

  test('rejects the original and links the two', async () => {
    await callAs(reviewer, 'submitProposal', counter);
    expect(await fetchProposal(original)).toMatchObject({
      status: 'rejected',
      counteredById: counter.proposalId,
    });
    expect(await fetchProposal(counter)).toMatchObject({
      status: 'pending',
      counterToId: original.proposalId,
    });
  });

  test("is refused against the caller's own proposal", async () => {
    expect(await getOutcome(callAs(proposer, 'submitProposal', counter))).toBe('proposalPending');
  });

  test('is refused if it equals the original', async () => {
    expect(
      await getOutcome(callAs(reviewer, 'submitProposal', { ...counter, items: original.items })),
    ).toBe('noChanges');
  });

  test('racing a withdrawal ends as the only pending proposal', async () => {
    await getSortedOutcomes([
      callAs(reviewer, 'submitProposal', counter),
      callAs(proposer, 'withdrawProposal', original),
    ]);
    const proposals = await fetchCollection(`couples/${coupleId}/ruleProposals`);
    expect(proposals.filter(({ status }) => status === 'pending')).toMatchObject([
      { id: counter.proposalId },
    ]);
    expect((await fetchCouple(coupleId)).pendingProposal.id).toBe(counter.proposalId);
  });
});

test('markReviewed moves the review date without a new version', async () => {
  const { decidedAt } = await agreeOnVersion(couple, {
    items: [createTemplateAnswer('review-interval', { optionId: 'quarterly' })],
  });
  const reply = await callAs(proposer, 'markReviewed', { coupleId, lastReviewedAt: decidedAt });
  expect(reply.couple).toMatchObject({ activeVersionNo: 1, reviewIntervalMonths: 3 });
  expect(reply.couple.lastReviewedAt).toBeGreaterThan(decidedAt);
});
