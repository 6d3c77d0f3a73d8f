import ReportScreen from "./Report";
import ReportsScreen from "./Reports";

export const reportRoutes = [
  { name: "Reports", component: ReportsScreen, permission: "manageStore" },
  { name: "Report", component: ReportScreen, permission: "manageStore" },
];
