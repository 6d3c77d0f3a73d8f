import PlannerScreen from "./Planner";
import PosterScreen from "./Poster";
import PosterStudioScreen from "./PosterStudio";

export const marketingRoutes = [
  { name: "PosterStudio", component: PosterStudioScreen, permission: "manageStore" },
  { name: "Poster", component: PosterScreen, permission: "manageStore" },
  { name: "Planner", component: PlannerScreen, permission: "manageStore" },
];
