import HardwareScreen from "./Hardware";
import LabelsScreen from "./Labels";
import PrinterSetupScreen from "./PrinterSetup";
import ScaleSetupScreen from "./ScaleSetup";

export const hardwareRoutes = [
  { name: "Hardware", component: HardwareScreen },
  { name: "PrinterSetup", component: PrinterSetupScreen },
  { name: "ScaleSetup", component: ScaleSetupScreen },
  { name: "Labels", component: LabelsScreen, permission: "manageStock" },
];
