import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '@/dev/endpoints';

/** Serves a web export as a single-page app. Resolves to a function that stops the server. */
export async function serveExport(directory: string, port: number): Promise<() => void> {
  const handleRequest = sirv(directory, {
    single: true,
    gzip: true,
    setHeaders: (response, pathname) => {
      const hasContentHash = /^\/(_expo|assets)\//.test(pathname);
      response.setHeader(
        'Cache-Control',
        hasContentHash ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  const server = createServer(handleRequest).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
