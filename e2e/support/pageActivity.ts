import { expect, type Page, type Request } from '@playwright/test';

const POLL_INTERVAL_MS = 25;
const IDLE_TIMEOUT_MS = 30_000;

const isEventStream = (request: Request): boolean =>
  request.headers().accept === 'text/event-stream';

/** Runs in the page. Reports DOM changes until the main thread has been idle for two frames. */
const sampleRendering = async () => {
  let isRendering = false;
  const observer = new MutationObserver(() => (isRendering = true));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < 2; frameIndex++) {
    await new Promise((resolve) => requestAnimationFrame(resolve));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 }));
  }
  observer.disconnect();
  const hasBusyRegion = [...document.querySelectorAll('[aria-busy="true"]')].some((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );
  return { isRendering, hasBusyRegion };
};

/**
 * Call before navigating. The returned function waits until no request is pending, no region is
 * `aria-busy` and rendering has ended.
 */
export const trackPageActivity = (page: Page): (() => Promise<void>) => {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    // A document load abandons the previous document's requests without an event.
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (!isEventStream(request)) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  const getActivity = async () => {
    // A request that ends during the sample counts too: its response may not be rendered yet.
    const earlierRequests = [...pendingRequests];
    const rendering = await page.evaluate(sampleRendering);
    const pendingUrls = [...earlierRequests, ...pendingRequests].map((request) => request.url());
    return { ...rendering, pendingUrls };
  };

  return () =>
    expect
      .poll(getActivity, { intervals: [POLL_INTERVAL_MS], timeout: IDLE_TIMEOUT_MS })
      .toEqual({ isRendering: false, hasBusyRegion: false, pendingUrls: [] });
};
