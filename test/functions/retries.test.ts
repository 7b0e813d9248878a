import { runScenario } from '@/bench/server/scenario';
import { callAs } from '@/dev/seed/callAs';
import { createCouple } from '@/dev/seed/couples';

test('a repeated request gets the same reply as the first', async () => {
  async function callTwice(account, name, request) {
    const reply = await callAs(account, name, request);
    expect({ name, reply: await callAs(account, name, request) }).toEqual({ name, reply });
    return reply;
  }
  await runScenario(callTwice, await createCouple());
});
