import pg from 'pg';
import type { Logger } from 'pino';
import { DataSource } from 'typeorm';
import { authEntities } from '../auth/entities';
import { committeeEntities } from '../committees/entities';
import { communityEntities } from '../communities/entities';
import { eventEntities } from '../events/entities';
import { ledgerEntities } from '../ledger/entities';
import { mediaEntities } from '../media/entities';
import { messageEntities } from '../messages/entities';
import { moderationEntities } from '../moderation/entities';
import { notificationEntities } from '../notifications/entities';
import { offerEntities } from '../offers/entities';
import { postEntities } from '../posts/entities';
import { requestEntities } from '../requests/entities';
import { reviewEntities } from '../reviews/entities';
import type { Settings } from '../settings';
import { migrations } from './migrations';
import { PLANNER_SETTINGS_SQL } from './query';

export const CONNECT_TIMEOUT_MS = 10_000;
const AUXILIARY_POOL_SIZE = 6;
/** A new connection has to prepare every statement again, so pg's default of 10 s is too short. */
const IDLE_TIMEOUT_MS = 180_000;

const createErrorLogger = (logger: Logger) => (error: Error) =>
  logger.warn({ err: error }, 'Database connection failed');

/** The pool does not listen to a checked-out client, whose unhandled error would end the process. */
const createClientSetup = (logger: Logger) => (client: pg.ClientBase) => {
  client.on('error', createErrorLogger(logger));
};

export const createDataSource = (settings: Settings, logger: Logger): DataSource =>
  new DataSource({
    type: 'postgres',
    driver: pg,
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    poolErrorHandler: createErrorLogger(logger),
    extra: {
      idleTimeoutMillis: IDLE_TIMEOUT_MS,
      onConnect: async (client: pg.ClientBase) => {
        createClientSetup(logger)(client);
        await client.query(PLANNER_SETTINGS_SQL);
      },
    },
    installExtensions: false,
    entities: [
      ...authEntities,
      ...committeeEntities,
      ...communityEntities,
      ...eventEntities,
      ...ledgerEntities,
      ...mediaEntities,
      ...messageEntities,
      ...moderationEntities,
      ...notificationEntities,
      ...offerEntities,
      ...postEntities,
      ...requestEntities,
      ...reviewEntities,
    ],
    migrations,
  });

/** A pool for the job queue and the rate limiter, which must not wait for a request's connection. */
export const createAuxiliaryPool = (settings: Settings, logger: Logger): pg.Pool => {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: AUXILIARY_POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on('error', createErrorLogger(logger));
  pool.on('connect', createClientSetup(logger));
  return pool;
};
