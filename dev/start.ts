import { parseArgs } from 'node:util';

import { modelSettingsSchema } from '@/functions/src/situations/modelClient';
import { EXPO_ENVIRONMENT, reportFailure, runCommand } from '@/test/emulator/commands';
import { EMULATOR_LOG_PATH, runWithBackend, type ModelSettings } from '@/test/emulator/launcher';
import { requireFreePort } from '@/test/emulator/preflight';

import { getOrigin, LOOPBACK_HOST, PORTS } from './endpoints';
import { TEST_LOGINS, TEST_PASSWORD } from './logins';
import { seedSampleData } from './seed/sampleData';

/** Undefined unless the environment points at a real model. */
function readModelSettings(): ModelSettings | undefined {
  if (!process.env.AI_ENDPOINT_URL) return undefined;
  const { data: modelSettings } = modelSettingsSchema.safeParse(process.env);
  if (!modelSettings)
    throw new Error('AI_ENDPOINT_URL must be a URL, and needs AI_MODEL and AI_API_KEY.');
  return modelSettings;
}

function printInstructions(): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(20)}${description}`,
  );
  console.log(`
Koyubi:         ${getOrigin('metro', 'localhost')}
Second partner: ${getOrigin('metro')} (separate storage in the same browser)
Emulator log:   ${EMULATOR_LOG_PATH}

Test logins, all with the password ${TEST_PASSWORD}:
${logins.join('\n')}

The DEV tab at the edge of the app signs these in and opens verification mail.
`);
}

function startMetro(servesLan: boolean, signal: AbortSignal): Promise<void> {
  const environment = {
    ...EXPO_ENVIRONMENT,
    // Otherwise the CLI downloads React Native DevTools, which only a phone needs.
    EXPO_UNSTABLE_HEADLESS: String(!servesLan),
    // Metro must answer on 127.0.0.1 even where "localhost" resolves to ::1 first.
    NODE_OPTIONS: '--dns-result-order=ipv4first',
  };
  const options = ['--port', String(PORTS.metro), servesLan ? '--lan' : '--localhost'];
  return runCommand(['expo', 'start', 'dev', ...options], { environment, signal });
}

async function startDevelopment(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? '0.0.0.0' : LOOPBACK_HOST;
  const modelSettings = readModelSettings();
  await requireFreePort(PORTS.metro, host);

  await runWithBackend(
    async (signal) => {
      console.log('Seeding sample couples…');
      await seedSampleData({ usesStandInModel: !modelSettings });
      printInstructions();
      await startMetro(lan ?? false, signal);
    },
    { host, modelSettings },
  );
}

startDevelopment().catch(reportFailure);
