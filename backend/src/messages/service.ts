import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@hourkin/domain/api/common';
import type { Message } from '@hourkin/domain/api/messages';
import type { ExchangeType } from '@hourkin/domain/ledger';
import { In, IsNull } from 'typeorm';
import { MembershipEntity } from '../communities/entities';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { ApiError, requireFound } from '../errors';
import { publishChange } from '../live/messages';
import { buildNotBlockedSql } from '../moderation/blockChecks';
import { UserBlockEntity } from '../moderation/entities';
import { notifyMembers } from '../notifications/delivery';
import { NotificationEntity } from '../notifications/entities';
import { markNotificationsRead } from '../notifications/service';
import { MessageEntity } from './entities';

interface Thread {
  id: string;
  subjectType: ExchangeType;
  subjectId: string;
  /** Includes the caller. */
  participantIds: readonly string[];
}

/** Finds the thread of a request or class. Throws unless the caller is a participant. */
export type ThreadResolver = (context: MemberContext, subjectId: string) => Promise<Thread>;

type MessageViewRow = Omit<Message, 'author'> & { author: MemberSummaryRow };

const SELECT_MESSAGES = `
  SELECT m.id, m.author_id, m.body, m.created_at, ${buildMemberSummarySql('m.author_id')} AS author
  FROM messages m`;

const selectMessage = defineQuery<MessageViewRow>(`${SELECT_MESSAGES} WHERE m.id = $1`);

const selectMessagePage = defineQuery<MessageViewRow>(`
  ${SELECT_MESSAGES}
  WHERE m.thread_id = $1 AND ${buildNotBlockedSql('$2', 'm.author_id')}
    AND (m.created_at, m.id) < ($3, $4)
  ORDER BY m.created_at DESC, m.id DESC LIMIT $5`);

const advanceReadPosition = defineQuery(`
  INSERT INTO thread_reads (thread_id, user_id, read_until)
  SELECT thread_id, $2, created_at FROM messages WHERE thread_id = $1 AND id = $3
  ON CONFLICT (thread_id, user_id)
    DO UPDATE SET read_until = greatest(thread_reads.read_until, excluded.read_until)`);

const serializeMessage = (context: MemberContext, row: MessageViewRow): Message => ({
  ...row,
  author: serializeMember(context, row.author),
});

export const getMessage = async (context: MemberContext, messageId: string): Promise<Message> => {
  const [row] = await selectMessage(context.db, [messageId]);
  return serializeMessage(context, requireFound(row));
};

export const listMessages = async (
  context: MemberContext,
  thread: Thread,
  query: PageQuery,
): Promise<Page<Message>> => {
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) => selectMessagePage(context.db, [thread.id, context.userId, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, (row) => serializeMessage(context, row));
};

/** The other participants who are active and have not blocked the caller. Throws if none. */
const listRecipientIds = async (
  { db, communityId, userId }: MemberContext,
  thread: Thread,
): Promise<string[]> => {
  const memberships = await db.findBy(MembershipEntity, {
    community_id: communityId,
    user_id: In(thread.participantIds),
    status: 'active',
  });
  const otherIds = memberships.map(({ user_id }) => user_id).filter((id) => id !== userId);
  if (otherIds.length === 0) throw new ApiError(409, 'message_no_recipient');

  const blocks = await db.findBy(UserBlockEntity, { blocker_id: In(otherIds), blocked_id: userId });
  const recipientIds = otherIds.filter((id) => !blocks.some((block) => block.blocker_id === id));
  if (recipientIds.length === 0) throw new ApiError(403, 'member_blocked');
  return recipientIds;
};

/** Returns the new message's id. Each recipient keeps one unread notice per thread. */
export const sendMessage = async (
  context: MemberContext,
  thread: Thread,
  body: string,
): Promise<string> => {
  const { db, communityId, userId } = context;
  const { subjectType, subjectId } = thread;
  const recipientIds = await listRecipientIds(context, thread);

  const id = randomUUID();
  await db.insert(MessageEntity, {
    id,
    community_id: communityId,
    thread_id: thread.id,
    author_id: userId,
    body,
  });
  await advanceReadPosition(db, [thread.id, userId, id]);
  await db.delete(NotificationEntity, {
    user_id: In(recipientIds),
    kind: 'message',
    subject_id: subjectId,
    read_at: IsNull(),
  });
  await notifyMembers(context, recipientIds, {
    kind: 'message',
    actorId: userId,
    subjectType,
    subjectId,
  });
  await publishChange(context, 'message', subjectId, [userId, ...recipientIds]);
  return id;
};

export const markMessagesRead = async (
  context: MemberContext,
  thread: Thread,
  messageId: string,
): Promise<void> => {
  await advanceReadPosition(context.db, [thread.id, context.userId, messageId]);
  await markNotificationsRead(context, { kind: 'message', subject_id: thread.subjectId });
};
