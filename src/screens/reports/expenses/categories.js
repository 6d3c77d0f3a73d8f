export const EXPENSE_ICONS = {
  rent: "home-outline",
  wages: "people-outline",
  utilities: "flash-outline",
  supplies: "bag-handle-outline",
  transport: "car-outline",
  marketing: "megaphone-outline",
  repairs: "construct-outline",
  stock: "cube-outline",
  other: "receipt-outline",
};
