export const impact = { errors: {} } as const;
