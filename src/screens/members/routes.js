import LoyaltySettingsScreen from "./LoyaltySettings";
import MemberDetailScreen from "./MemberDetail";
import MembersScreen from "./Members";

export const memberRoutes = [
  { name: "Members", component: MembersScreen, permission: "sell" },
  {
    name: "MemberDetail",
    component: MemberDetailScreen,
    permission: "sell",
    requiredParams: ["memberId"],
  },
  { name: "LoyaltySettings", component: LoyaltySettingsScreen, permission: "manageStore" },
];
