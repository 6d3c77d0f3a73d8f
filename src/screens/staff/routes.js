import StaffScreen from "./Staff";
import SwitchStaffScreen from "./SwitchStaff";

export const staffRoutes = [
  { name: "Staff", component: StaffScreen, permission: "manageStore" },
  { name: "SwitchStaff", component: SwitchStaffScreen },
];
