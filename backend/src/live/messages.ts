import { ChangeSchema, type ChangeKind } from '@hourkin/domain/changes';
import type { EntityManager } from 'typeorm';
import * as v from 'valibot';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';

export const LIVE_CHANNEL = 'hourkin_live';

/** NOTIFY payloads are limited to 8,000 bytes. */
const MAX_RECIPIENTS_PER_MESSAGE = 150;

const StreamSelectorSchema = v.object({
  userId: v.string(),
  communityId: v.optional(v.string()),
  sessionId: v.optional(v.string()),
});
export type StreamSelector = v.InferOutput<typeof StreamSelectorSchema>;

export const LiveMessageSchema = v.variant('type', [
  v.object({
    type: v.literal('change'),
    communityId: v.string(),
    change: ChangeSchema,
    recipientIds: v.optional(v.array(v.string())),
  }),
  v.object({ type: v.literal('close'), selector: StreamSelectorSchema }),
]);
export type LiveMessage = v.InferOutput<typeof LiveMessageSchema>;

const notifyChannel = defineQuery(`SELECT pg_notify('${LIVE_CHANNEL}', $1)`);

/** PostgreSQL delivers the message to every process after the commit, and drops it on rollback. */
const publishMessage = async (db: EntityManager, message: LiveMessage): Promise<void> => {
  await notifyChannel(db, [JSON.stringify(message)]);
};

/** Announces a change to the streams of all members, or only to those of `recipientIds`. */
export const publishChange = async (
  { db, communityId }: CommunityScope,
  kind: ChangeKind,
  id: string,
  recipientIds?: readonly string[],
): Promise<void> => {
  const message = { type: 'change', communityId, change: { kind, id } } as const;
  if (!recipientIds) return publishMessage(db, message);

  for (let offset = 0; offset < recipientIds.length; offset += MAX_RECIPIENTS_PER_MESSAGE) {
    const batch = recipientIds.slice(offset, offset + MAX_RECIPIENTS_PER_MESSAGE);
    await publishMessage(db, { ...message, recipientIds: batch });
  }
};

/** Ends a user's streams on every process, optionally only those of one community or session. */
export const closeStreams = (db: EntityManager, selector: StreamSelector): Promise<void> =>
  publishMessage(db, { type: 'close', selector });
