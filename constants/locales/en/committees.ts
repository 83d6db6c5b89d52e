export const committees = {} as const;
