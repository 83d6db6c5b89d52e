export const events = {
  errors: {
    event_organizer_required:
      'Only an admin, or the chair of the event’s committee, can do that. Any member can propose an event.',
    event_author_required: 'Only the member who proposed this event can withdraw it.',
    event_is_proposed: 'This event is still waiting for an admin’s answer.',
    event_is_declined: 'This proposal has been declined.',
    event_is_withdrawn: 'This proposal has been withdrawn.',
    event_is_published: 'This event has already been published.',
    event_is_cancelled: 'This event has been cancelled.',
    event_ended: 'This event has already ended.',
    event_proposal_expired: 'The proposed date has passed. Edit the date, then publish the event.',
    event_end_before_start: 'The end must come after the start.',
    event_committee_not_found: 'That committee no longer exists. Please choose another.',
    event_not_fundraiser: 'Amounts can be recorded only for a fundraiser.',
    event_has_donations: 'Amounts have been recorded, so this has to stay a fundraiser.',
    event_amount_precision: 'Amounts in {{currency}} have at most {{limit}} decimal places.',
  },
} as const;
