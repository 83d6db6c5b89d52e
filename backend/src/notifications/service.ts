import type { notificationRoutes } from '@hourkin/domain/api/notifications';
import type { RouteBody, RouteOutput } from '@hourkin/domain/api/route';
import { NOTIFICATION_KINDS, type NotificationKind } from '@hourkin/domain/notifications';
import { IsNull, type FindOptionsWhere } from 'typeorm';
import { UserEntity } from '../auth/entities';
import { MembershipEntity } from '../communities/entities';
import type { UserContext } from '../context';
import { publishChange } from '../live/messages';
import { NotificationEntity, type NotificationRow } from './entities';

/** Marks the caller's notifications that match `filter` as read, and updates their other devices. */
export const markNotificationsRead = async (
  { db, userId }: UserContext,
  filter: FindOptionsWhere<NotificationRow> = {},
): Promise<void> => {
  const { affected } = await db.update(
    NotificationEntity,
    { ...filter, user_id: userId, read_at: IsNull() },
    { read_at: new Date() },
  );
  if (!affected) return;

  // A notification change reaches all of its recipient's streams, so any one community will do.
  const membership = await db.findOneBy(MembershipEntity, { user_id: userId, status: 'active' });
  if (!membership) return;
  const scope = { db, communityId: membership.community_id };
  await publishChange(scope, 'notification', userId, [userId]);
};

export const getNotificationSettings = async ({
  db,
  userId,
}: UserContext): Promise<RouteOutput<typeof notificationRoutes.getNotificationSettings>> => {
  const user = await db.findOneByOrFail(UserEntity, { id: userId });
  return { id: userId, muted_kinds: user.muted_notification_kinds };
};

export const updateNotificationSetting = async (
  { db, userId }: UserContext,
  setting: RouteBody<typeof notificationRoutes.updateNotificationSetting>,
): Promise<void> => {
  const user = await db.findOneOrFail(UserEntity, {
    where: { id: userId },
    lock: { mode: 'for_no_key_update' },
  });
  const isMuted = (kind: NotificationKind): boolean =>
    kind === setting.kind ? !setting.enabled : user.muted_notification_kinds.includes(kind);
  await db.update(UserEntity, userId, {
    muted_notification_kinds: NOTIFICATION_KINDS.filter(isMuted),
  });
};

/** A token identifies a device, so the device's previous user loses it. */
export const savePushToken = async ({ db, userId }: UserContext, token: string): Promise<void> => {
  await db.update(UserEntity, { push_token: token }, { push_token: null });
  await db.update(UserEntity, userId, { push_token: token });
};
