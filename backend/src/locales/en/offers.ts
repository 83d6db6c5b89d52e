export const offers = { errors: {} } as const;
