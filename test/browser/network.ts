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

/** Records every response body, including Firestore's open streams.  */
export function recordResponses(page) {
  return page.addInitScript(() => {
    const requests = [];
    const fetchedBodies = [];
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function recordRequest(body) {
      requests.push(this);
      send.call(this, body);
    };
    const nativeFetch = window.fetch;
    window.fetch = async (...fetchArguments) => {
      const response = await nativeFetch(...fetchArguments);
      const index = fetchedBodies.push('') - 1;
      const recorder = new WritableStream({ write: (text) => void (fetchedBodies[index] += text) });
      // An aborted stream has been recorded up to its end.
      response
        .clone()
        .body?.pipeThrough(new TextDecoderStream())
        .pipeTo(recorder)
        .catch(() => undefined);
      return response;
    };
    window.getReceivedText = () =>
      [...fetchedBodies, ...requests.map(({ responseText }) => responseText)].join('\n');
  });
}

/** All that the page has received since it loaded. */
export function getReceivedText(page) {
  return page.evaluate(() => window.getReceivedText());
}

/**
 * Waits for the first snapshots of the profile, the personality result, and the couple or the
 * invites. On the emulator, a listener can miss a write that commits while it attaches.
 */
export function waitForListeners(page) {
  return page.waitForFunction(() => window.getReceivedText().match(/"CURRENT"/g)?.length >= 3);
}
