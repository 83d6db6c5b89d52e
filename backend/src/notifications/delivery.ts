import type { BadgeCode } from '@hourkin/domain/badges';
import {
  NOTIFICATION_KINDS,
  NOTIFICATION_SUBJECT_TYPES,
  type NotificationKind,
  type NotificationSubjectType,
} from '@hourkin/domain/notifications';
import { In } from 'typeorm';
import * as v from 'valibot';
import { MembershipEntity } from '../communities/entities';
import type { CommunityScope } from '../context';
import { defineQuery } from '../db/query';
import { defineTransactionalJob } from '../jobs/job';
import { publishChange } from '../live/messages';
import { NotificationEntity } from './entities';

interface NotificationContent {
  kind: NotificationKind;
  /** The member who caused it and is therefore not notified. Null for the system. */
  actorId: string | null;
  subjectType: NotificationSubjectType;
  subjectId: string;
  minutes?: number;
  badgeCode?: BadgeCode;
}

const insertNotifications = defineQuery<{ user_id: string }>(`
  INSERT INTO notifications
    (community_id, user_id, kind, actor_id, subject_type, subject_id, minutes, badge_code)
  SELECT m.community_id, m.user_id, $3, $4, $5, $6, $7, $8
  FROM memberships m JOIN users u ON u.id = m.user_id
  WHERE m.community_id = $1 AND m.user_id = ANY($2) AND m.status = 'active'
    AND m.user_id IS DISTINCT FROM $4 AND $3 <> ALL(u.muted_notification_kinds)
  RETURNING user_id`);

/** Notifies `recipientIds`, except the actor, inactive members and those who muted the kind. */
export const notifyMembers = async (
  scope: CommunityScope,
  recipientIds: readonly string[],
  content: NotificationContent,
): Promise<void> => {
  const rows = await insertNotifications(scope.db, [
    scope.communityId,
    recipientIds,
    content.kind,
    content.actorId,
    content.subjectType,
    content.subjectId,
    content.minutes,
    content.badgeCode,
  ]);
  const notifiedIds = rows.map((row) => row.user_id);
  await publishChange(scope, 'notification', content.subjectId, notifiedIds);
};

/** Deletes notifications that no longer apply to `recipientIds`. */
export const retractNotifications = async (
  scope: CommunityScope,
  recipientIds: readonly string[],
  { kind, subjectId }: Pick<NotificationContent, 'kind' | 'subjectId'>,
): Promise<void> => {
  await scope.db.delete(NotificationEntity, {
    user_id: In(recipientIds),
    kind,
    subject_id: subjectId,
  });
  await publishChange(scope, 'notification', subjectId, recipientIds);
};

const listMemberIds = async ({ db, communityId }: CommunityScope) => {
  const memberships = await db.findBy(MembershipEntity, { community_id: communityId });
  return memberships.map((membership) => membership.user_id);
};

export const retractCommunityNotificationsJob = defineTransactionalJob(
  'retract_community_notifications',
  v.object({
    communityId: v.string(),
    kind: v.picklist(NOTIFICATION_KINDS),
    subjectId: v.string(),
  }),
  async ({ db }, { communityId, kind, subjectId }) => {
    await db.delete(NotificationEntity, { kind, subject_id: subjectId });
    await publishChange({ db, communityId }, 'notification', subjectId);
  },
);

/** Deletes a notification from every member's inbox, from a job like `notifyCommunity`. */
export const retractCommunityNotifications = (
  { db, communityId }: CommunityScope,
  content: Pick<NotificationContent, 'kind' | 'subjectId'>,
): Promise<void> => retractCommunityNotificationsJob.enqueue(db, { communityId, ...content });

export const notifyCommunityJob = defineTransactionalJob(
  'notify_community',
  v.object({
    communityId: v.string(),
    kind: v.picklist(NOTIFICATION_KINDS),
    actorId: v.nullable(v.string()),
    subjectType: v.picklist(NOTIFICATION_SUBJECT_TYPES),
    subjectId: v.string(),
    excludedUserId: v.optional(v.string()),
  }),
  async ({ db }, { communityId, excludedUserId, ...content }) => {
    const scope = { db, communityId };
    const recipientIds = (await listMemberIds(scope)).filter((id) => id !== excludedUserId);
    await notifyMembers(scope, recipientIds, content);
  },
);

/** Notifies every member from a job, so the caller's write does not grow with the community. */
export const notifyCommunity = (
  { db, communityId }: CommunityScope,
  content: Omit<NotificationContent, 'minutes' | 'badgeCode'>,
  excludedUserId?: string,
): Promise<void> => notifyCommunityJob.enqueue(db, { communityId, excludedUserId, ...content });
