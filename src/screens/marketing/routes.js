export const marketingRoutes = [];
