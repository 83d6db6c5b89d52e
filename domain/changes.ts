import * as v from 'valibot';

const CHANGE_KINDS = [
  'account',
  'committee',
  'community',
  'event',
  'member',
  'message',
  'notification',
  'offer',
  'post',
  'reply',
  'report',
  'request',
  'wallet',
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** One message of the live stream. `id` identifies the subject; no user text is sent. */
export const ChangeSchema = v.object({ kind: v.picklist(CHANGE_KINDS), id: v.string() });
export type Change = v.InferOutput<typeof ChangeSchema>;

/**
 * A stream's heartbeats are comments, which an EventSource hides. A client that sends this header
 * gets them as `HEARTBEAT_EVENT` events instead, so that it can detect a dead connection.
 */
export const HEARTBEAT_HEADER = 'X-Heartbeat-Events';
export const HEARTBEAT_EVENT = 'heartbeat';
export const HEARTBEAT_INTERVAL_MS = 25_000;
