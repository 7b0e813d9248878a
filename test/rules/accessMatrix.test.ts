import {
  ACTORS,
  isAllowed,
  PERSONALITY_RESULT,
  PROFILE,
  setUpRulesEnvironment,
} from './environment';

const { databases, seedDocument } = setUpRulesEnvironment('demo-access-matrix');

const OWNER = ['owner'];
const NOBODY = { get: [], list: [], create: [], update: [], delete: [] };

function createCoupleCases(members) {
  const couplePath = `couples/${[...members].sort().join('_')}`;
  const readable = { get: members, list: members };
  return [
    { path: couplePath, allowed: { get: members } },
    { path: `${couplePath}/ruleProposals/id`, allowed: readable },
    { path: `${couplePath}/quizRounds/id`, allowed: readable },
    { path: `${couplePath}/quizRounds/id/quizQuestions/owner`, allowed: {} },
    { path: `${couplePath}/quizRounds/id/quizAnswers/owner`, allowed: {} },
    { path: `${couplePath}/questionnaires/id`, allowed: readable },
    { path: `${couplePath}/questionnaires/id/questionnaireResponses/owner`, allowed: {} },
  ];
}

/** `filters` are the equality filters of the list query; `changes` is the update. */
const CASES = [
  {
    path: 'users/owner',
    data: PROFILE,
    changes: { displayName: 'New' },
    allowed: { get: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'users/owner/personalityResults/latest',
    data: PERSONALITY_RESULT,
    changes: { takenAt: 2 },
    allowed: { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  },
  { path: 'users/owner/personalityResults/other', data: PERSONALITY_RESULT, allowed: {} },
  {
    path: 'users/owner/situationRequests/id',
    data: { status: 'succeeded', saved: false },
    changes: { saved: true, revision: 1 },
    allowed: { get: OWNER, list: OWNER, update: OWNER, delete: OWNER },
  },
  { path: 'usage/owner', allowed: { get: OWNER } },
  { path: 'deletedUsers/owner', allowed: { get: OWNER } },
  {
    path: 'invites/pending',
    data: { fromUserId: 'partner' },
    filters: { toEmail: PROFILE.email, status: 'pending' },
    allowed: { get: OWNER, list: OWNER },
  },
  {
    path: 'invites/declined',
    data: { fromUserId: 'partner' },
    filters: { toEmail: PROFILE.email, status: 'declined' },
    allowed: {},
  },
  {
    path: 'invites/sent',
    data: { toEmail: 'other@example.test', status: 'pending' },
    filters: { fromUserId: 'owner' },
    allowed: {},
  },
  {
    path: 'blocks/owner_stranger',
    data: { blockedId: 'stranger' },
    filters: { blockerId: 'owner' },
    allowed: { get: OWNER, list: OWNER },
  },
  ...createCoupleCases(['owner', 'partner']),
  ...createCoupleCases(['owner', 'former']),
  { path: 'unknown/owner', allowed: {} },
];

test.each(CASES)(
  'access to $path',
  async ({ path, data = {}, filters = {}, changes = { revision: 1 }, allowed }) => {
    const document = { ...data, ...filters };
    const requests = {
      get: (reference) => reference.get(),
      list: (reference) =>
        Object.entries(filters)
          .reduce((query, [field, value]) => query.where(field, '==', value), reference.parent)
          .get(),
      create: (reference) => reference.set(document),
      update: (reference) => reference.update(changes),
      delete: (reference) => reference.delete(),
    };
    await seedDocument('users/owner', PROFILE);

    const allowedActors = {};
    for (const [operation, sendRequest] of Object.entries(requests)) {
      const resetDocument = () => seedDocument(path, operation === 'create' ? null : document);
      allowedActors[operation] = [];
      await resetDocument();
      for (const actor of ACTORS) {
        if (!(await isAllowed(sendRequest(databases[actor].doc(path))))) continue;
        allowedActors[operation].push(actor);
        await resetDocument();
      }
    }
    expect(allowedActors).toEqual({ ...NOBODY, ...allowed });
  },
);
