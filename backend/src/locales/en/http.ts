export const http = {
  errors: {
    invalid_input: 'Some of this could not be accepted. Please check it and try again.',
    invalid_cursor: 'This page of the list could not be found. Please reload the list.',
    invalid_idempotency_key: 'Idempotency-Key must have 1 to {{limit}} characters.',
    idempotency_key_reused: 'This Idempotency-Key was already used for a different action.',
    unauthenticated: 'Please sign in again.',
    admin_required: 'Only an admin of this community can do that.',
    not_found: 'We could not find that. It may have been removed.',
    body_too_large: 'That is too much to send at once.',
    unsupported_body: 'The request must be JSON in UTF-8.',
    rate_limited: 'That was too many tries. Please wait a while and try again.',
    database_unavailable: 'Hourkin is not available just now. Please try again in a moment.',
    mail_unavailable: 'We could not send the e-mail just now. Please try again in a moment.',
    internal: 'Something went wrong on our side. Please try again.',
    member_not_found: 'That person is not a member of this community.',
    member_blocked: 'This is not possible with that member.',
  },
} as const;
