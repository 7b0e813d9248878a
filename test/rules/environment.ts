import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '@/dev/endpoints';

export const ACTORS = ['owner', 'partner', 'former', 'stranger', 'unverified', 'signedOut'];

export const PROFILE = {
  id: 'owner',
  email: 'owner@example.test',
  displayName: 'Hana',
  birthYear: 1993,
  gender: 'female',
  createdAt: 1,
};

export const PERSONALITY_RESULT = {
  userId: 'owner',
  answers: Array(10).fill(3),
  traits: {
    openness: 50,
    conscientiousness: 50,
    extraversion: 50,
    agreeableness: 50,
    stability: 50,
  },
  takenAt: 1,
};

/** "unverified" is another account that claims the owner's address without having verified it. */
function createContext(environment, actor) {
  if (actor === 'signedOut') return environment.unauthenticatedContext();
  const isVerified = actor !== 'unverified';
  return environment.authenticatedContext(actor, {
    email: isVerified ? `${actor}@example.test` : PROFILE.email,
    email_verified: isVerified,
  });
}

/** Loads the real rules file into its own project, which is emptied before each test. */
export function setUpRulesEnvironment(projectId) {
  let environment;
  const databases = {};

  beforeAll(async () => {
    setLogLevel('silent');
    const firestore = {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    };
    environment = await initializeTestEnvironment({ projectId, firestore });
    for (const actor of ACTORS) databases[actor] = createContext(environment, actor).firestore();
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  /** Writes without rules. Null `data` deletes. */
  function seedDocument(path, data) {
    return environment.withSecurityRulesDisabled((context) => {
      const reference = context.firestore().doc(path);
      return data ? reference.set(data) : reference.delete();
    });
  }

  return { databases, seedDocument };
}

/** False only for a denial by the rules; any other error rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
