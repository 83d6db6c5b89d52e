import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

const listSentryOrigins = ({ SENTRY_DSN }: Settings): string[] =>
  SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [];

export const createSecurityHeaders = (settings: Settings): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // Picked files are previewed and read through blob: and data: URLs.
        imgSrc: ["'self'", settings.API_URL, 'data:', 'blob:'],
        connectSrc: ["'self'", settings.API_URL, 'data:', 'blob:', ...listSentryOrigins(settings)],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: settings.PUBLIC_URL.startsWith('https:') ? [] : null,
      },
    },
  });
