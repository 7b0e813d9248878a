import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Keeps the Expo CLI off the network, and a developer's `.env` out of dev and test builds. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

interface CommandOptions {
  environment?: Record<string, string>;
  signal?: AbortSignal;
}

/** Runs a command with inherited output. Rejects unless its exit code is 0. */
export async function runCommand(
  [command = '', ...commandArguments]: string[],
  { environment, signal }: CommandOptions = {},
): Promise<void> {
  const env = { ...process.env, ...environment };
  const [exitCode] = await once(
    spawn(command, commandArguments, { stdio: 'inherit', env, signal }),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`"${command}" exited with code ${exitCode}.`);
}

/** Ends a script with one line instead of a stack trace. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
