import { PORTS } from '@/dev/endpoints';

const BACKEND_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions];

const isBackendUrl = ({ port }) => BACKEND_PORTS.includes(Number(port));
const isFunctionUrl = ({ port }) => Number(port) === PORTS.functions;

function getFunctionName(request) {
  return request.url().split('/').at(-1);
}

/** Makes the backend refuse or never answer. Resolves to a function that restores it. */
export async function breakBackend(page, fault) {
  const hangingRoutes = [];
  let isBroken = true;
  await page.route(isBackendUrl, async (route) => {
    if (!isBroken) await route.fallback();
    else if (fault === 'refusing') await route.abort('connectionrefused');
    else hangingRoutes.push(route);
  });
  return async () => {
    isBroken = false;
    await Promise.all(hangingRoutes.map((route) => route.abort('timedout')));
  };
}

/** Lets each call commit, and then drops its reply if `shouldDrop(name)` says so. */
export function dropReplies(page, shouldDrop) {
  return page.route(isFunctionUrl, async (route) => {
    const response = await route.fetch();
    if (await shouldDrop(getFunctionName(route.request()), response))
      await route.abort('connectionreset');
    else await route.fulfill({ response });
  });
}
