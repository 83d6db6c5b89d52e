import type { CommunityEvent } from '@hourkin/domain/api/events';
import { acceptsRsvps } from '@hourkin/domain/events';
import { i18n } from '@/lib/i18n';

/** `18 going`, or null when nobody has said yes. */
export const formatAttendance = (event: CommunityEvent): string | null => {
  const count = event.rsvp_counts.yes;
  if (count === 0) return null;
  return i18n.t(acceptsRsvps(event) ? 'events.rsvp.going' : 'events.rsvp.went', { count });
};
