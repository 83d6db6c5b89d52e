import type { Role } from './api/communities';
import type { EventType } from './api/eventFields';
import type { CommunityEvent, EventStatus } from './api/events';
import type { CalendarEntry } from './calendar';

export interface EventViewer {
  userId: string;
  role: Role;
}

export type EventAction = 'edit' | 'cancel' | 'decide' | 'withdraw' | 'rsvp' | 'record_donation';
type EventActor = 'admin' | 'author' | 'organizer' | 'member';

/** Who may perform each action in each status. An organizer is an admin or the committee's chair. */
const ALLOWED_ACTORS: Record<EventAction, Partial<Record<EventStatus, EventActor[]>>> = {
  edit: { proposed: ['admin', 'author'], published: ['organizer'] },
  cancel: { published: ['organizer'] },
  decide: { proposed: ['admin'] },
  withdraw: { proposed: ['author'], declined: ['author'] },
  rsvp: { published: ['member'] },
  record_donation: { published: ['organizer'], cancelled: ['organizer'] },
};

/** True when `viewer` may publish events for `committee`, or without one where it is null. */
export const canOrganize = (
  viewer: EventViewer,
  committee: { chair_id: string | null } | null,
): boolean => viewer.role === 'admin' || committee?.chair_id === viewer.userId;

export const isActionAvailable = (action: EventAction, status: EventStatus): boolean =>
  status in ALLOWED_ACTORS[action];

export const canPerformAction = (
  viewer: EventViewer,
  action: EventAction,
  event: CommunityEvent,
): boolean => {
  const isActor: Record<EventActor, boolean> = {
    admin: viewer.role === 'admin',
    author: viewer.userId === event.created_by,
    organizer: canOrganize(viewer, event.committee),
    member: true,
  };
  return ALLOWED_ACTORS[action][event.status]?.some((actor) => isActor[actor]) ?? false;
};

/** False for a proposal, which only its author and the admins can see. */
export const isPublicStatus = (status: EventStatus): boolean =>
  status === 'published' || status === 'cancelled';

export const hasEnded = (event: Pick<CommunityEvent, 'ends_at'>): boolean =>
  Date.parse(event.ends_at) <= Date.now();

export const acceptsRsvps = (event: Pick<CommunityEvent, 'status' | 'ends_at'>): boolean =>
  isActionAvailable('rsvp', event.status) && !hasEnded(event);

/** An event of any type raises money once it has a goal. */
export const isFundraising = (event: Pick<CommunityEvent, 'type' | 'goal_amount'>): boolean =>
  event.type === 'fundraiser' || event.goal_amount !== null;

export const getDisplayType = (event: Pick<CommunityEvent, 'type' | 'goal_amount'>): EventType =>
  isFundraising(event) ? 'fundraiser' : event.type;

export const getEventCalendarEntry = (event: CommunityEvent): CalendarEntry => ({
  id: event.id,
  title: event.title,
  description: event.description,
  location: event.location,
  start: event.starts_at,
  end: event.ends_at,
  isCancelled: event.status === 'cancelled',
  sequence: event.sequence,
});
