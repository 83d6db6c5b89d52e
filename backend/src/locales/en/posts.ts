export const posts = { errors: {} } as const;
