import SyncScreen from "./Sync";

export const syncRoutes = [{ name: "Sync", component: SyncScreen }];
