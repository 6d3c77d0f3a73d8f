import SettingsScreen from "./Settings";
import StoreDataScreen from "./StoreData";
import StoreDetailsScreen from "./StoreDetails";
import StoreFinancesScreen from "./StoreFinances";

export const settingsRoutes = [
  { name: "Settings", component: SettingsScreen },
  { name: "StoreDetails", component: StoreDetailsScreen, permission: "manageStore" },
  { name: "StoreFinances", component: StoreFinancesScreen, permission: "manageStore" },
  { name: "StoreData", component: StoreDataScreen, permission: "manageStore" },
];
