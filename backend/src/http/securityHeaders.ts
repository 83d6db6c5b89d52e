import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

export const createSecurityHeaders = (settings: Settings): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // Picked files are previewed and read through blob: and data: URLs.
        imgSrc: ["'self'", settings.API_URL, 'data:', 'blob:'],
        connectSrc: ["'self'", settings.API_URL, 'data:', 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: settings.PUBLIC_URL.startsWith('https:') ? [] : null,
      },
    },
  });
