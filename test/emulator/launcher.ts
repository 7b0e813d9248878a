import { execSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/endpoints';
import { STAND_IN_MODEL_SETTINGS, startStandInServer } from '@/dev/standIns/server';
import firebaseConfig from '@/firebase.json';

import { requireCommand, requireFreePort } from './preflight';

const STATE_DIRECTORY = path.resolve('.cache/emulator');
export const EMULATOR_LOG_PATH = path.join(STATE_DIRECTORY, 'emulators.log');
// The CLI accepts only paths below its config file, so this copy must be in the repository root.
const CONFIG_PATH = 'firebase.json.local';
const ENVIRONMENT_PATH = 'functions/.env.local';
const SECRET_PATH = 'functions/.secret.local';

export type ModelSettings = typeof STAND_IN_MODEL_SETTINGS;

export interface BackendOptions {
  host?: string;
  modelSettings?: ModelSettings;
}

async function checkPrerequisites(host: string): Promise<void> {
  requireCommand('java', 'Install Java 17 or later for the Firestore emulator.');
  requireCommand('firebase', 'Install it with "npm install --global firebase-tools@14".');
  const { firestore, eventarc, tasks, hub, logging } = firebaseConfig.emulators;
  const servicePorts = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.standIns];
  const internalPorts = [
    firestore.websocketPort,
    eventarc.port,
    tasks.port,
    hub.port,
    logging.port,
  ];
  for (const port of [...servicePorts, ...internalPorts]) await requireFreePort(port, host);
}

function writeConfiguration(
  host: string,
  { AI_ENDPOINT_URL, AI_MODEL, AI_API_KEY }: ModelSettings,
): void {
  writeFileSync(CONFIG_PATH, readFileSync('firebase.json', 'utf8').replaceAll(LOOPBACK_HOST, host));
  writeFileSync(ENVIRONMENT_PATH, `AI_ENDPOINT_URL=${AI_ENDPOINT_URL}\nAI_MODEL=${AI_MODEL}\n`);
  // Without a local secret the emulator calls Secret Manager.
  writeFileSync(SECRET_PATH, `AI_API_KEY=${AI_API_KEY}\n`, { mode: 0o600 });
  // A recent `motd.fetched` stops the CLI from requesting its message of the day.
  mkdirSync(path.join(STATE_DIRECTORY, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(STATE_DIRECTORY, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

function spawnEmulators(): ChildProcessWithoutNullStreams {
  const selection = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  const emulators = spawn('firebase', ['emulators:start', '--config', CONFIG_PATH, ...selection], {
    // Detached, so that Ctrl-C reaches the CLI once; a second SIGINT would orphan its Java process.
    detached: true,
    env: {
      ...process.env,
      XDG_CONFIG_HOME: STATE_DIRECTORY,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });
  const log = createWriteStream(EMULATOR_LOG_PATH);
  emulators.stdout.pipe(log, { end: false });
  emulators.stderr.pipe(log, { end: false });
  return emulators;
}

function waitUntilReady(emulators: ChildProcessWithoutNullStreams): Promise<void> {
  return new Promise((resolve, reject) => {
    const error = new Error(`The emulators did not start. See ${EMULATOR_LOG_PATH}.`);
    emulators.once('exit', () => reject(error));
    createInterface({ input: emulators.stdout }).on('line', (line) => {
      if (line.includes('Failed to load function definition')) reject(error);
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

function waitForTermination(): Promise<unknown> {
  return Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map(
      (signal) => new Promise((resolve) => process.on(signal, resolve)),
    ),
  );
}

/**
 * Runs `task` with the emulators and the stand-in server up. Stops both when the task ends or the
 * process is interrupted, and then aborts `signal`, with which the task stops its own children.
 */
export async function runWithBackend(
  task: (signal: AbortSignal) => Promise<void>,
  { host = LOOPBACK_HOST, modelSettings = STAND_IN_MODEL_SETTINGS }: BackendOptions = {},
): Promise<void> {
  await checkPrerequisites(host);
  console.log('Starting the Firebase emulators…');
  execSync('npm run --silent build:functions', { stdio: 'inherit' });
  writeConfiguration(host, modelSettings);

  const termination = waitForTermination().then(() => {
    process.exitCode = 130;
  });
  const stopStandIns = await startStandInServer(host);
  const emulators = spawnEmulators();
  const emulatorsExit = once(emulators, 'exit');
  const taskController = new AbortController();
  try {
    await Promise.race([
      termination,
      waitUntilReady(emulators).then(() => task(taskController.signal)),
    ]);
  } finally {
    taskController.abort();
    stopStandIns();
    emulators.kill('SIGINT');
    await emulatorsExit;
    for (const file of [CONFIG_PATH, ENVIRONMENT_PATH, SECRET_PATH]) rmSync(file, { force: true });
  }
}
