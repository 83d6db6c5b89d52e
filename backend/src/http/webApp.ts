import path from 'node:path';
import { Router, type Request } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Expo puts an MD5 content hash in the name of each bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

const getCacheControl = (filePath: string): string =>
  HASHED_FILE_NAME.test(path.basename(filePath))
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';

const isPageRequest = (request: Request): boolean =>
  path.extname(request.path) === '' && request.accepts('html') === 'html';

/**
 * Serves the web export in `webDirectory`, precompressed. Page URLs get index.html, where the
 * app's router resolves them; a missing file falls through to the next handler.
 */
export const createWebAppRouter = (webDirectory: string): Router => {
  const serveFiles = expressStaticGzip(path.resolve(webDirectory), {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (response, filePath) => {
        response.setHeader('Cache-Control', getCacheControl(filePath));
      },
    },
  });

  const router = Router();
  router.use((request, _response, next) => {
    if (['GET', 'HEAD'].includes(request.method) && isPageRequest(request)) {
      request.url = '/index.html';
    }
    next();
  });
  router.use(serveFiles);
  return router;
};
