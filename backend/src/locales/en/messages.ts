export const messages = { errors: {} } as const;
