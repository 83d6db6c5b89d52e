import type { BadgeCode } from '@hourkin/domain/badges';
import type { NotificationSubjectType } from '@hourkin/domain/notifications';

const SUBJECT_PATHS: Record<NotificationSubjectType, string> = {
  request: '/requests',
  class: '/offers',
  event: '/events',
  committee: '/committees',
  post: '/posts',
  member: '/members',
  report: '/admin/reports',
};

/** The screen of what a notification, a ledger entry or an attention item refers to. */
export const getSubjectHref = (subjectType: NotificationSubjectType, subjectId: string): string =>
  `${SUBJECT_PATHS[subjectType]}/${subjectId}`;

/** The post composer, prepared with a member's badge. */
export const getBadgePostHref = (code: BadgeCode, userId: string): string =>
  `/posts/new?badge=${code}&member=${userId}`;

/** The post composer, prepared with thanks for a closed request of the user's own. */
export const getRequestPostHref = (requestId: string): string => `/posts/new?request=${requestId}`;

/** The post composer, prepared with an event. */
export const getEventPostHref = (eventId: string): string => `/posts/new?event=${eventId}`;
