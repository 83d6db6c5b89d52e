import type { InboxNotification } from '@hourkin/domain/api/notifications';
import type { Href } from 'expo-router';
import { i18n } from '@/lib/i18n';
import { getSubjectHref } from '@/lib/links';

export const getNotificationHref = ({
  kind,
  subject_type,
  subject_id,
}: InboxNotification): Href => {
  if (kind === 'badge_earned') return '/profile/badges';
  const subjectPath = getSubjectHref(subject_type, subject_id);
  return kind === 'message' ? `${subjectPath}/messages` : subjectPath;
};

const getTitleName = ({ kind, subject_type, actor }: InboxNotification) => {
  if (kind === 'cancelled' || kind === 'changed') {
    const isClassOrEvent = subject_type === 'class' || subject_type === 'event';
    return `${kind}.${isClassOrEvent ? subject_type : 'request'}` as const;
  }
  if (kind !== 'review_due') return kind;
  if (!actor) return 'review_due.reminder';
  return subject_type === 'class' ? 'review_due.class' : 'review_due.request';
};

export const formatNotificationTitle = (notification: InboxNotification): string => {
  const { actor, badge_code } = notification;
  return i18n.t(`notifications.titles.${getTitleName(notification)}`, {
    name: actor?.display_name ?? i18n.t('notifications.someone'),
    badge: badge_code ? i18n.t(`badges.${badge_code}`) : '',
  });
};
