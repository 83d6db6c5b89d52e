import { API_PREFIX } from '@hourkin/domain/api/route';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import type { ServiceContext } from './context';
import { ApiError } from './errors';
import { createErrorHandler } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { createSecurityHeaders } from './http/securityHeaders';
import { createWebAppRouter } from './http/webApp';
import { allHandlers } from './routes';

const JSON_BODY_LIMIT = '100kb';
const ROUTER_METHODS = { GET: 'get', POST: 'post', PATCH: 'patch', DELETE: 'delete' } as const;

const createApiRouter = (services: ServiceContext): Router => {
  const router = express.Router();
  const { CORS_ORIGINS } = services.settings;
  if (CORS_ORIGINS.length > 0) router.use(cors({ origin: CORS_ORIGINS, maxAge: 3600 }));
  router.use(express.json({ limit: JSON_BODY_LIMIT }));

  // Express tries paths in turn whatever their method, so the frequent reads come first.
  const readHandlers = allHandlers.filter(({ route }) => route.method === 'GET');
  const writeHandlers = allHandlers.filter(({ route }) => route.method !== 'GET');
  for (const { route, respond } of [...readHandlers, ...writeHandlers]) {
    router[ROUTER_METHODS[route.method]](route.path, (request, response) => {
      response.locals.routePath = route.path;
      response.setHeader('Cache-Control', 'no-store');
      return respond(services, { request, response });
    });
  }

  router.use(() => {
    throw new ApiError(404, 'not_found');
  });
  return router;
};

export const createApp = (services: ServiceContext): Express => {
  const app = express();
  app.set('trust proxy', services.settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(services.logger));
  app.use(createSecurityHeaders(services.settings));
  app.use(API_PREFIX, createApiRouter(services));
  app.use(createWebAppRouter(services.settings.WEB_DIR));
  app.use(createErrorHandler(services.logger));
  return app;
};
