export const committees = { errors: {} } as const;
