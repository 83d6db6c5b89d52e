export const postRoutes = {};
