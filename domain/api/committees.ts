export const committeeRoutes = {};
