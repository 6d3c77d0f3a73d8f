import SettingsScreen from "./Settings";

export const settingsRoutes = [{ name: "Settings", component: SettingsScreen }];
