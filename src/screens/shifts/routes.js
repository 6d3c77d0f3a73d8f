import ShiftScreen from "./Shift";

export const shiftRoutes = [{ name: "Shift", component: ShiftScreen, permission: "sell" }];
