// The service worker's entry point, bundled by scripts/buildWeb.ts.
import { API_PREFIX } from '@hourkin/domain/api/route';
import { clientsClaim } from 'workbox-core';
import { PrecacheFallbackPlugin, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const PRECACHE_MANIFEST: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

const PAGE_TIMEOUT_SECONDS = 3;

/** A proxy answers 502 while the server restarts; the precached page is of more use. */
const rejectServerErrors = ({ response }: { response: Response }): Promise<Response> =>
  response.status < 500
    ? Promise.resolve(response)
    : Promise.reject(new Error(`The page request returned status ${response.status}`));

// The page comes from the network first, so that any reload opens the newest release.
const pageStrategy = new NetworkOnly({
  networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
  plugins: [
    { fetchDidSucceed: rejectServerErrors },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});

registerRoute(new NavigationRoute(pageStrategy, { denylist: [new RegExp(`^${API_PREFIX}/`)] }));
precacheAndRoute(PRECACHE_MANIFEST);
void self.skipWaiting();
clientsClaim();
