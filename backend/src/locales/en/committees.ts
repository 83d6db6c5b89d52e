export const committees = {
  errors: { committee_name_taken: 'There is already a committee with this name.' },
} as const;
