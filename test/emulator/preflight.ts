import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

export function requireCommand(command: string, installHint: string): string {
  const commandPath = which.sync(command, { nothrow: true });
  if (!commandPath) throw new Error(`"${command}" is not on PATH. ${installHint}`);
  return commandPath;
}

export async function requireFreePort(port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use. Stop the process that listens on it and try again.`);
  }
  await once(server.close(), 'close');
}
