import type { HelpRequest } from '@hourkin/domain/api/requests';

export const TIMESTAMP = '2026-03-02T10:00:00.000Z';

const WALTER = { id: 'walter', display_name: 'Walter Hughes', avatar_url: null };
const PRIYA = { id: 'priya', display_name: 'Priya Nair', avatar_url: null };

export const OPEN: HelpRequest = {
  id: 'request',
  community_id: 'riverside',
  requester_id: WALTER.id,
  requester: WALTER,
  volunteer_id: null,
  volunteer: null,
  addressee_id: null,
  addressee: null,
  title: 'Clear the back garden',
  description: '',
  category: 'gardening',
  est_minutes: 120,
  actual_minutes: null,
  credited_minutes: null,
  due_at: null,
  place: null,
  private_details: null,
  status: 'open',
  revision: 1,
  worked_on: null,
  created_at: TIMESTAMP,
  edited_at: null,
  declined_at: null,
  accepted_at: null,
  started_at: null,
  completed_at: null,
  closed_at: null,
  cancelled_at: null,
  requester_has_reviewed: false,
  volunteer_has_reviewed: false,
  reviews: [],
  unread_message_count: 0,
};

export const ADDRESSED: HelpRequest = { ...OPEN, addressee_id: PRIYA.id, addressee: PRIYA };

export const ACCEPTED: HelpRequest = {
  ...OPEN,
  status: 'accepted',
  volunteer_id: PRIYA.id,
  volunteer: PRIYA,
  accepted_at: TIMESTAMP,
};

export const COMPLETED: HelpRequest = {
  ...ACCEPTED,
  status: 'completed',
  actual_minutes: 150,
  completed_at: TIMESTAMP,
};
