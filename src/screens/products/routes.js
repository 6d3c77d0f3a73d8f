import ProductsScreen from "./Products";

export const productRoutes = [{ name: "Products", component: ProductsScreen }];
