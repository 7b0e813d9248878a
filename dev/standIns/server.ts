import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { z } from 'zod/v3';

import { getOrigin, PORTS } from '../endpoints';
import { MODEL_FAILURES, type ModelFailure } from './failures';
import { createModelResponse, type StandInResponse } from './modelResponse';

const COMPLETIONS_PATH = '/v1/chat/completions';
const MAX_LOGGED_REQUESTS = 200;

export const STAND_IN_MODEL_SETTINGS = {
  AI_ENDPOINT_URL: getOrigin('standIns') + COMPLETIONS_PATH,
  AI_MODEL: 'stand-in',
  AI_API_KEY: 'stand-in-key',
};

const scheduledFailureSchema = z.object({ failure: z.enum(MODEL_FAILURES), marker: z.string() });

/**
 * Serves the stand-in model, and accepts any other POST, such as a crash report. `GET /requests`
 * lists what was received. Resolves to a function that stops the server.
 */
export async function startStandInServer(host: string): Promise<() => void> {
  const requestLog: { path: string; authorization?: string; body: string }[] = [];
  const failuresByMarker = new Map<string, ModelFailure>();

  function takeFailure(body: string): ModelFailure | undefined {
    const [marker, failure] = [...failuresByMarker].find(([key]) => body.includes(key)) ?? [];
    if (marker !== undefined) failuresByMarker.delete(marker);
    return failure;
  }

  function handlePost(path: string, body: string, authorization?: string): StandInResponse | null {
    if (path === '/failures') {
      const { marker, failure } = scheduledFailureSchema.parse(JSON.parse(body));
      failuresByMarker.set(marker, failure);
    } else {
      requestLog.push({ path, authorization, body });
      if (requestLog.length > MAX_LOGGED_REQUESTS) requestLog.shift();
    }
    return path === COMPLETIONS_PATH
      ? createModelResponse(body, takeFailure(body))
      : { status: 200, body: '{}' };
  }

  const server = createServer(async (request, response) => {
    const { method, url = '', headers } = request;
    if (method === 'GET') {
      response.end(JSON.stringify(requestLog));
      return;
    }
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    try {
      const result =
        method === 'POST'
          ? handlePost(url, await text(request), headers.authorization)
          : { status: 204, body: '' };
      if (result) response.writeHead(result.status).end(result.body);
    } catch (error) {
      response.writeHead(400).end(JSON.stringify({ error: { message: String(error) } }));
    }
  });
  await once(server.listen(PORTS.standIns, host), 'listening');
  return () => server.close().closeAllConnections();
}
