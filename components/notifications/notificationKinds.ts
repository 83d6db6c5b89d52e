import type { NotificationKind } from '@hourkin/domain/notifications';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

export const NOTIFICATION_GROUPS = [
  'requests',
  'plans',
  'hours',
  'classes',
  'community',
  'feed',
  'admin',
] as const;

interface KindAppearance {
  /** The section of the settings screen. */
  group: (typeof NOTIFICATION_GROUPS)[number];
  icon: IconName;
  /** `accent` marks the kinds that wait on the user. */
  tone: Tone;
}

export const KIND_APPEARANCES: Record<NotificationKind, KindAppearance> = {
  request_created: { group: 'requests', icon: 'hand-right-outline', tone: 'brand' },
  request_addressed: { group: 'requests', icon: 'person-outline', tone: 'accent' },
  request_accepted: { group: 'requests', icon: 'checkmark-outline', tone: 'success' },
  unassigned: { group: 'requests', icon: 'swap-horizontal-outline', tone: 'neutral' },
  withdrawn: { group: 'requests', icon: 'arrow-undo-outline', tone: 'neutral' },
  cancelled_by_admin: { group: 'requests', icon: 'close-outline', tone: 'neutral' },
  cancelled: { group: 'plans', icon: 'close-outline', tone: 'neutral' },
  changed: { group: 'plans', icon: 'create-outline', tone: 'brand' },
  message: { group: 'plans', icon: 'chatbubble-outline', tone: 'brand' },
  review_due: { group: 'hours', icon: 'star-outline', tone: 'accent' },
  work_corrected: { group: 'hours', icon: 'time-outline', tone: 'brand' },
  review_entered: { group: 'hours', icon: 'star-half-outline', tone: 'brand' },
  review_comment_removed: { group: 'hours', icon: 'eye-off-outline', tone: 'neutral' },
  hours_credited: { group: 'hours', icon: 'time-outline', tone: 'success' },
  hours_debited: { group: 'hours', icon: 'hourglass-outline', tone: 'brand' },
  hours_corrected: { group: 'hours', icon: 'calculator-outline', tone: 'brand' },
  badge_earned: { group: 'hours', icon: 'ribbon-outline', tone: 'success' },
  class_joined: { group: 'classes', icon: 'school-outline', tone: 'success' },
  class_left: { group: 'classes', icon: 'exit-outline', tone: 'neutral' },
  attendance_due: { group: 'classes', icon: 'checkbox-outline', tone: 'accent' },
  event_created: { group: 'community', icon: 'calendar-outline', tone: 'brand' },
  proposal_published: { group: 'community', icon: 'megaphone-outline', tone: 'success' },
  proposal_declined: { group: 'community', icon: 'calendar-clear-outline', tone: 'neutral' },
  committee_joined: { group: 'community', icon: 'people-outline', tone: 'brand' },
  role_changed: { group: 'community', icon: 'key-outline', tone: 'brand' },
  post_mention: { group: 'feed', icon: 'at-outline', tone: 'brand' },
  reply: { group: 'feed', icon: 'chatbubbles-outline', tone: 'brand' },
  celebrated: { group: 'feed', icon: 'sparkles-outline', tone: 'success' },
  post_hidden: { group: 'feed', icon: 'eye-off-outline', tone: 'neutral' },
  event_proposed: { group: 'admin', icon: 'bulb-outline', tone: 'accent' },
  report_received: { group: 'admin', icon: 'flag-outline', tone: 'accent' },
};
