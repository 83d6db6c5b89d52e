import { communityRoutes } from '@hourkin/domain/api/communities';
import { buildRouteUrl } from '@hourkin/domain/api/route';
import {
  ChangeSchema,
  HEARTBEAT_EVENT,
  HEARTBEAT_HEADER,
  HEARTBEAT_INTERVAL_MS,
  type Change,
} from '@hourkin/domain/changes';
import EventSource from 'react-native-sse';
import * as v from 'valibot';
import { API_ORIGIN, buildRequestHeaders, REQUEST_TIMEOUT_MS } from '@/lib/api/client';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5_000;

/** XMLHttpRequest keeps the whole response in memory, so a long-lived connection is replaced. */
const MAX_EVENTS_PER_CONNECTION = 1_000;

const ChangeTextSchema = v.pipe(v.string(), v.parseJson(), ChangeSchema);

interface ChangeStreamOptions {
  communityId: string;
  token: string;
  /** Called for each established connection. Changes before it were not delivered. */
  onConnect: () => void;
  onChange: (change: Change) => void;
  onErrorResponse: (status: number, text: string) => void;
}

/** Exponential back-off with jitter, so that clients do not all return at once after an outage. */
const getBackoffMs = (failureCount: number): number =>
  Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (0.5 + Math.random() / 2);

/** Keeps one connection to a community's stream open until the returned function is called. */
export const openChangeStream = (options: ChangeStreamOptions): (() => void) => {
  const params = { id: options.communityId };
  const url = API_ORIGIN + buildRouteUrl(communityRoutes.streamChanges, { params });
  let source: EventSource<typeof HEARTBEAT_EVENT> | undefined;
  /** The idle timeout while there is a connection, and the back-off delay between two. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const restartTimer = (callback: () => void, delayMs: number) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const closeConnection = () => {
    clearTimeout(timer);
    const closingSource = source;
    closingSource?.removeAllEventListeners();
    // The library schedules its own retry after the error listeners return. Closing from inside
    // one of them would leave that retry to open a second connection.
    void Promise.resolve().then(() => closingSource?.close());
  };

  const scheduleReconnect = () => {
    closeConnection();
    restartTimer(openConnection, getBackoffMs(failureCount));
    failureCount += 1;
  };

  const openConnection = () => {
    let eventCount = 0;

    // The first event, not the status, proves the connection: a captive portal also answers 200.
    const recordEvent = () => {
      eventCount += 1;
      restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      if (eventCount === MAX_EVENTS_PER_CONNECTION) scheduleReconnect();
      if (eventCount > 1) return;
      failureCount = 0;
      options.onConnect();
    };

    source = new EventSource(url, {
      headers: { ...buildRequestHeaders(options.token), [HEARTBEAT_HEADER]: '1' },
      lineEndingCharacter: '\n',
      timeoutBeforeConnection: 0,
      // The library raises no event when the server ends the response; it reopens after this delay.
      pollingInterval: getBackoffMs(0),
    });
    restartTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);

    source.addEventListener('open', () => {
      eventCount = 0;
    });
    source.addEventListener(HEARTBEAT_EVENT, recordEvent);
    source.addEventListener('message', ({ data }) => {
      recordEvent();
      // A newer server may send kinds that this release does not know.
      const change = v.safeParse(ChangeTextSchema, data);
      if (change.success) options.onChange(change.output);
    });
    source.addEventListener('error', (event) => {
      scheduleReconnect();
      if (event.type === 'error' && event.xhrStatus >= 400) {
        options.onErrorResponse(event.xhrStatus, event.message);
      }
    });
  };

  openConnection();
  return closeConnection;
};
