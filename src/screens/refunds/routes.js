export const refundRoutes = [];
