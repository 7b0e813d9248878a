import type { Page } from '@playwright/test';

declare global {
  interface Window {
    getReceivedText: () => string;
  }
}

/** Records every response body, including Firestore's open streams.  */
export async function recordResponses(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const requests: XMLHttpRequest[] = [];
    const fetchedBodies: string[] = [];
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
export function getReceivedText(page: Page): Promise<string> {
  return page.evaluate(() => window.getReceivedText());
}

/**
 * Waits for the first snapshots of the profile, the personality result, and the couple or the
 * invites. On the emulator, a listener can miss a write that commits while it attaches.
 */
export async function waitForListeners(page: Page): Promise<void> {
  await page.waitForFunction(() => window.getReceivedText().split('"CURRENT"').length > 3);
}
