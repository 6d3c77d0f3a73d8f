import CategoriesScreen from "./Categories";
import CreditsScreen from "./Credits";
import ProductEditScreen from "./ProductEdit";
import ProductsScreen from "./Products";
import ScaleLabelSettingsScreen from "./ScaleLabelSettings";

export const productRoutes = [
  { name: "Products", component: ProductsScreen },
  { name: "ProductEdit", component: ProductEditScreen, permission: "manageStock" },
  { name: "Categories", component: CategoriesScreen, permission: "manageStock" },
  { name: "ScaleLabelSettings", component: ScaleLabelSettingsScreen, permission: "manageStore" },
  { name: "Credits", component: CreditsScreen },
];
