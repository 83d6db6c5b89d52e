import type { AttentionKind } from '@hourkin/domain/attention';
import type { IconName } from '@/constants/icons';

export const ATTENTION_ICONS: Record<AttentionKind, IconName> = {
  report: 'flag-outline',
  request_unfilled: 'hand-left-outline',
  review_missing: 'star-outline',
  request_overdue: 'alarm-outline',
  hours_disputed: 'hourglass-outline',
  work_cancelled: 'close-circle-outline',
  event_proposed: 'calendar-outline',
  newcomer_inactive: 'person-add-outline',
};
