export const promotionRoutes = [];
