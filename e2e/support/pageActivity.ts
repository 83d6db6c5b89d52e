import { expect, type Page, type Request } from '@playwright/test';

const SAMPLE_INTERVAL_MS = 200;
const IDLE_TIMEOUT_MS = 30_000;

const isEventStream = (request: Request): boolean =>
  request.headers().accept === 'text/event-stream';

/** Call before navigating. The returned function waits until requests and rendering have ended. */
export const trackPageActivity = (page: Page): (() => Promise<void>) => {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    // A document load abandons the previous document's requests without an event.
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (!isEventStream(request)) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async () => {
    let previousHtml = '';
    const getActivity = async () => {
      const html = await page.content();
      const isRendering = html !== previousHtml;
      previousHtml = html;
      return { isRendering, pendingUrls: [...pendingRequests].map((request) => request.url()) };
    };
    await expect
      .poll(getActivity, { intervals: [SAMPLE_INTERVAL_MS], timeout: IDLE_TIMEOUT_MS })
      .toEqual({ isRendering: false, pendingUrls: [] });
  };
};
