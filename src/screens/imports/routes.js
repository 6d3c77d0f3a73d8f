import ExportScreen from "./Export";
import ImportScreen from "./Import";

export const importRoutes = [
  { name: "Import", component: ImportScreen, permission: "manageStock" },
  { name: "Export", component: ExportScreen, permission: "manageStore" },
];
