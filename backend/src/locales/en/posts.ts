export const posts = {
  errors: {
    post_author_required: 'Only the person who wrote this can change it.',
    post_empty: 'Write something, or add a photo or a document.',
    post_badge_not_earned: 'That badge has not been earned in this community.',
    post_request_not_closed: 'You can share this once both reviews are in.',
    post_party_required: 'Only the two people in this exchange can share it.',
    post_request_not_found: 'We could not find that request in this community.',
    post_event_not_found: 'We could not find that event in this community.',
    post_event_not_upcoming: 'That event is over or was cancelled.',
    post_committee_not_found: 'That committee no longer exists. Choose another, or none.',
    post_hidden: 'This post is hidden.',
    post_pin_limit: 'Only {{limit}} posts can be pinned at a time. Unpin one first.',
  },
} as const;
