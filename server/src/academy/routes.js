export const academyRoutes = [];
