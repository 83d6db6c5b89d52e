export const communities = {
  errors: {
    code_not_found: 'Code not found',
    member_removed: 'You were removed from this community. An admin can restore you.',
  },
  formerMember: 'Former member',
} as const;
