export const parentRoutes = [];
