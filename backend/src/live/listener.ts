import pg from 'pg';
import * as v from 'valibot';
import type { ServiceContext } from '../context';
import { CONNECT_TIMEOUT_MS } from '../db/dataSource';
import { LIVE_CHANNEL, LiveMessageSchema } from './messages';

const RECONNECT_DELAY_MS = 500;
/** The connection only receives, so TCP probes are what detects a peer that has vanished. */
const KEEP_ALIVE_DELAY_MS = 30_000;
const PayloadSchema = v.pipe(v.string(), v.parseJson(), LiveMessageSchema);

/** Forwards NOTIFY messages to this process's streams, and reconnects when the connection ends. */
export const startChangeListener = async ({ settings, logger, streams }: ServiceContext) => {
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  const logError = (error: unknown) => logger.warn({ err: error }, 'LISTEN connection failed');

  const scheduleReconnect = () => {
    streams.suspend();
    if (isStopped) return;
    reconnectTimer = setTimeout(() => void connectClient().catch(logError), RECONNECT_DELAY_MS);
  };

  const forwardNotification = ({ payload }: pg.Notification) => {
    const message = v.safeParse(PayloadSchema, payload);
    if (message.success) streams.dispatchMessage(message.output);
    else logger.warn(`Ignored a malformed payload on channel ${LIVE_CHANNEL}`);
  };

  const connectClient = async () => {
    client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', logError);
    client.on('notification', forwardNotification);
    client.once('end', scheduleReconnect);
    await client.connect();
    await client.query(`LISTEN ${LIVE_CHANNEL}`);
    streams.resume();
  };

  await connectClient();
  return {
    stop: async (): Promise<void> => {
      isStopped = true;
      clearTimeout(reconnectTimer);
      streams.suspend();
      await client?.end();
    },
  };
};
