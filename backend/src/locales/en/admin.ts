export const admin = {
  errors: {
    owner_protected: 'The owner cannot be removed or made an ordinary member by another admin.',
    owner_required: 'Only the owner can hand the community on.',
    last_admin: 'You are the only admin. Make another member an admin first.',
    member_not_active: 'That person is no longer a member of this community.',
    member_has_left: 'They chose to leave. They can rejoin with the joining code.',
    missing_review_own_exchange: 'You took part in this, so another admin must enter the review.',
    missing_review_not_due: 'No hours are waiting for that review.',
    missing_review_too_early: 'They have {{days}} days to write the review themselves.',
    correction_receiver_unknown: 'That person did not pay for this exchange.',
    correction_not_lower: 'A correction can only lower the hours that are credited now.',
    correction_benefits_caller: 'You would gain from this, so another admin must correct it.',
  },
} as const;
