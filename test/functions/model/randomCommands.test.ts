import fc from 'fast-check';

import { createAccount } from '@/dev/seed/accounts';
import { callAs } from '@/dev/seed/callAs';

import { COMMAND_WEIGHTS, createRequests } from './commands';
import { expectInvariants, fetchState } from './state';
import { getOutcome } from '../support/outcomes';

const COMMANDS_PER_RUN = 200;
const RUN_COUNT = Math.ceil(
  Number(process.env.MODEL_COMMAND_COUNT ?? COMMANDS_PER_RUN) / COMMANDS_PER_RUN,
);
const TIMEOUT_PER_RUN_MS = 300_000;

const createChance = (denominator) =>
  fc.noBias(fc.nat(denominator - 1)).map((value) => value === 0);

const commandArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    userIndexes: fc.shuffledSubarray([0, 1, 2], { minLength: 2, maxLength: 2 }),
    isVariant: fc.boolean(),
    isDuplicated: createChance(4),
    /** Starts without waiting for the previous command. */
    isConcurrent: createChance(6),
  }),
);

async function runCommand(command, accounts, state) {
  const [actor, other] = command.userIndexes.map((index) => accounts[index]);
  for (const request of createRequests({ ...command, actor, other }, state)) {
    await getOutcome(callAs(actor, command.name, request));
    if (command.isDuplicated) await getOutcome(callAs(actor, command.name, request));
  }
}

function groupConcurrentCommands(commands) {
  const batches = [];
  for (const command of commands) {
    if (command.isConcurrent && batches.length > 0) batches.at(-1).push(command);
    else batches.push([command]);
  }
  return batches;
}

test(
  'the invariants hold under random, duplicated and concurrent commands from three users',
  async () => {
    let approvalCount = 0;
    const commandsArbitrary = fc.array(commandArbitrary, {
      minLength: COMMANDS_PER_RUN,
      maxLength: COMMANDS_PER_RUN,
    });
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      const accounts = await Promise.all([createAccount(), createAccount(), createAccount()]);
      const knownVersions = new Map();
      let state = await fetchState(accounts);
      for (const batch of groupConcurrentCommands(commands)) {
        await Promise.all(batch.map((command) => runCommand(command, accounts, state)));
        state = await fetchState(accounts);
        expectInvariants(state, knownVersions);
      }
      approvalCount += knownVersions.size;
    });
    await fc.assert(property, { seed: 20270108, numRuns: RUN_COUNT, endOnFailure: true });
    // Guards against a run in which every command was refused.
    expect(approvalCount).toBeGreaterThan(RUN_COUNT);
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
