import GuideScreen from "./Guide";
import GuidesScreen from "./Guides";
import HelpScreen from "./Help";
import UnreadBadge from "./UnreadBadge";

export const supportRoutes = [
  { name: "Help", component: HelpScreen, Badge: UnreadBadge },
  { name: "Guides", component: GuidesScreen },
  { name: "Guide", component: GuideScreen },
];
