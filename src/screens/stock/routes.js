import IntakeDetailScreen from "./IntakeDetail";
import IntakeEntryScreen from "./IntakeEntry";
import IntakeReviewScreen from "./IntakeReview";
import IntakesScreen from "./Intakes";
import NoteCaptureScreen from "./NoteCapture";
import PurchaseListsScreen from "./PurchaseLists";
import StockAlertsScreen from "./StockAlerts";
import AlertBadge from "./StockAlerts/AlertBadge";
import StockAlertSettingsScreen from "./StockAlertSettings";
import StockCountScreen from "./StockCount";
import StockRecordsScreen from "./StockRecords";
import SuppliersScreen from "./Suppliers";

const permission = "manageStock";

export const stockRoutes = [
  { name: "Intakes", component: IntakesScreen, permission },
  { name: "NoteCapture", component: NoteCaptureScreen, permission },
  { name: "IntakeReview", component: IntakeReviewScreen, permission, requiredParams: ["intakeId"] },
  { name: "IntakeEntry", component: IntakeEntryScreen, permission },
  { name: "IntakeDetail", component: IntakeDetailScreen, permission, requiredParams: ["intakeId"] },
  { name: "Suppliers", component: SuppliersScreen, permission },
  { name: "PurchaseLists", component: PurchaseListsScreen, permission },
  { name: "StockAlerts", component: StockAlertsScreen, permission, Badge: AlertBadge },
  { name: "StockAlertSettings", component: StockAlertSettingsScreen, permission: "manageStore" },
  { name: "StockRecords", component: StockRecordsScreen, permission },
  { name: "StockCount", component: StockCountScreen, permission },
];
