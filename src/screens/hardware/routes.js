export const hardwareRoutes = [];
