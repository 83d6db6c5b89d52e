import type { EventType } from '@hourkin/domain/api/eventFields';
import type { RsvpAnswer } from '@hourkin/domain/api/events';
import type { IconName } from '@/constants/icons';

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  event: 'calendar-outline',
  fundraiser: 'heart-outline',
  meeting: 'chatbubbles-outline',
};

export const RSVP_ICONS: Record<RsvpAnswer, IconName> = {
  yes: 'checkmark',
  maybe: 'help',
  no: 'close',
};
