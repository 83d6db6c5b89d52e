import { existsSync } from 'node:fs';
import { getLanAddress } from './network';

if (existsSync('.env')) process.loadEnvFile();

const ALL_INTERFACES = '0.0.0.0';
const listenHost = process.env.HOST ?? ALL_INTERFACES;

export const apiPort = Number(process.env.PORT ?? 3000);
export const webPort = Number(process.env.WEB_PORT ?? 8081);
export const webUrl = `http://localhost:${webPort}`;

/** The host that browsers and phones use for the API. */
export const publicHost =
  listenHost === ALL_INTERFACES ? (getLanAddress() ?? '127.0.0.1') : listenHost;

export const apiUrl = `http://${publicHost}:${apiPort}`;

/** The server settings for development, as environment variables. */
export const getServerEnvironment = (databaseUrl: string, smtpUrl: string): NodeJS.ProcessEnv => ({
  APP_SECRET: 'development-only-secret-never-for-a-release',
  LOG_LEVEL: 'warn',
  MAIL_FROM: 'Hourkin <hello@hourkin.test>',
  MEDIA_DIR: 'media',
  ...process.env,
  API_URL: apiUrl,
  CORS_ORIGINS: ['localhost', '127.0.0.1', publicHost]
    .map((host) => `http://${host}:${webPort}`)
    .join(','),
  DATABASE_URL: databaseUrl,
  HOST: listenHost,
  PORT: String(apiPort),
  PUBLIC_URL: webUrl,
  SMTP_URL: smtpUrl,
});
