import { screen } from "@testing-library/react-native";

import { buildProduct } from "./builders";
import { renderApp } from "./renderApp";

export const BARCODE = "725272730706";

/** Opens Checkout and scans `product` once. */
export async function renderCart({ product = buildProduct(), records, ...options } = {}) {
  const app = await renderApp({ records: { products: [product], ...records }, ...options });
  await app.scanCode(BARCODE);
  return app;
}

export const getPayButton = () => screen.getByRole("button", { name: /^Pay/ });
