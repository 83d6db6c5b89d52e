import { systemRoutes } from '@hourkin/domain/api/system';
import { handleJson, type RouteHandler } from '../http/handlers';
import { buildOpenApiDocument } from './openApi';

let openApiDocument: ReturnType<typeof buildOpenApiDocument> | undefined;

export const systemHandlers: RouteHandler[] = [
  handleJson(systemRoutes.getHealth, async ({ db }) => {
    await db.query('SELECT 1');
    return { status: 'ok' as const };
  }),
  handleJson(systemRoutes.getOperator, ({ settings }) =>
    Promise.resolve({ name: settings.OPERATOR_NAME, contact: settings.OPERATOR_CONTACT }),
  ),
  handleJson(systemRoutes.getClientSettings, ({ settings }) =>
    Promise.resolve({ sentry_dsn: settings.SENTRY_DSN ?? null }),
  ),
  handleJson(systemRoutes.getOpenApiDocument, () => {
    openApiDocument ??= buildOpenApiDocument();
    return Promise.resolve(openApiDocument);
  }),
];
