import { screen } from "@testing-library/react-native";

import { buildProduct, buildSale, buildStockLevel, buildVariant } from "../../../test/builders";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

const product = buildProduct({
  price: 1000,
  variants: [
    buildVariant({ barcodes: ["S-1"], attrs: { size: "S" } }),
    buildVariant({ barcodes: ["M-1"], attrs: { size: "M" } }),
  ],
});

describe("the sales list", () => {
  const sales = [
    buildSale(product, { number: "02-000148" }),
    buildSale(product, { number: "02-000149", method: "card" }),
  ];
  const listNumbers = () => screen.getAllByText(/^02-/).map((text) => text.props.children);

  test("filters by tender", async () => {
    await renderApp({ path: "sales", records: { sales } });

    await pressButton("Filters");
    await pressButton("Card", "radio");
    await pressButton("Show sales");

    expect(listNumbers()).toEqual(["02-000149"]);
  });

  test("has its own state for a number that matches nothing", async () => {
    await renderApp({ path: "sales", records: { sales } });

    await fillField("Search sales", "999");

    expect(await screen.findByText("No match")).toBeOnTheScreen();
  });

  test("opens the sale of a scanned receipt", async () => {
    const { scanCode } = await renderApp({ path: "sales", records: { sales } });

    await scanCode("02-000148");

    expect(screen.getByRole("button", { name: "Refund or exchange" })).toBeOnTheScreen();
  });

  test("marks an offline sale as waiting", async () => {
    const { scanCode, setOnline } = await renderApp({ records: { products: [product] } });
    await setOnline(false);
    await scanCode("S-1");
    for (const name of [/^Pay/, "Complete sale", "New sale"]) await pressButton(name);

    await pressButton("Sales", "tab");

    expect(await screen.findByText("Waiting")).toBeOnTheScreen();
  });
});

describe("a refund", () => {
  function openRefund({ soldProduct = product, role, ...saleOptions } = {}) {
    const sale = buildSale(soldProduct, saleOptions);
    const otherProduct = buildProduct({ name: "Socks", price: 300, barcode: "SOCKS-1" });
    const records = {
      products: [soldProduct, otherProduct],
      sales: [sale],
      stockLevels: [buildStockLevel(soldProduct, 5)],
    };
    return renderApp({ path: `refund?saleId=${sale.id}`, role, records });
  }

  test("leaves a damaged item out of stock", async () => {
    const { server } = await openRefund();

    await pressButton("One more: Tea");
    await pressButton("Damaged", "radio");
    await pressButton(/^Refund.*\$/);

    expect([
      server.listRecords("refunds").length,
      server.listRecords("stockLevels")[0].qty,
    ]).toEqual([1, 5]);
  });

  test("prices part of a weighed line", async () => {
    await openRefund({
      soldProduct: buildProduct({ price: 1200, weighed: true, mainUnit: "kg" }),
      qty: 0.75,
    });

    await fillField("Weight returned: Tea", "0.25");

    expect(screen.getByRole("button", { name: /^Refund.*\$/ })).toHaveTextContent(/\$3\.00/);
  });

  test("selects the whole of a weighed line with one tap", async () => {
    await openRefund({
      soldProduct: buildProduct({ price: 1200, weighed: true, mainUnit: "kg" }),
      qty: 0.75,
    });

    await pressButton(/^Tea/, "checkbox");

    expect(screen.getByRole("button", { name: /^Refund.*\$/ })).toHaveTextContent(/\$9\.00/);
  });

  test("announces the money back after an exchange for a cheaper product", async () => {
    const { scanCode } = await openRefund();
    for (const name of ["Everything", "Exchange"]) await pressButton(name);
    await scanCode("SOCKS-1");

    for (const name of [/^Pay/, "Complete sale"]) await pressButton(name);

    expect(screen.root).toHaveTextContent(/Back to the customer\$7\.00/);
  });

  test("says how much is left when too much weight is typed", async () => {
    await openRefund({ soldProduct: buildProduct({ weighed: true, mainUnit: "kg" }), qty: 0.75 });

    await fillField("Weight returned: Tea", "0.8");

    expect(screen.getByText("Only 0.750 kg can still be refunded.")).toBeOnTheScreen();
  });

  test("of a cash sale works offline", async () => {
    const { setOnline } = await openRefund();
    await setOnline(false);

    await pressButton("Everything");
    await pressButton(/^Refund.*\$/);

    expect(screen.getByText("1 to sync")).toBeOnTheScreen();
  });

  test("of a code sale is disabled offline", async () => {
    const { setOnline } = await openRefund({ method: "code" });
    await setOnline(false);

    await pressButton("Everything");

    expect(screen.getByRole("button", { name: /^Refund.*\$/ })).toBeDisabled();
  });

  test("that the server refuses says why", async () => {
    const { server } = await openRefund();
    server.findRefusalCode = () => "refund_outdated";

    await pressButton("Everything");
    await pressButton(/^Refund.*\$/);

    expect(screen.getByRole("alert")).toHaveTextContent(/changed on another register/);
  });

  test("states what a void collects again", async () => {
    await openRefund();

    for (const name of ["Everything", /^Refund.*\$/, "Void refund"]) await pressButton(name);

    expect(screen.getByText(/Collect \$10\.00 in cash/)).toBeOnTheScreen();
  });

  test("swaps a discounted item for a same-priced variant at no cost", async () => {
    const { server, scanCode } = await openRefund({ discount: 250 });
    for (const name of ["Everything", "Exchange"]) await pressButton(name);

    await scanCode("M-1");
    for (const name of [/^Pay/, "Complete sale"]) await pressButton(name);

    expect(server.appliedOperations[0].payload).toMatchObject({
      refund: { payments: [{ creditedAmount: 750 }] },
      sale: { total: 750 },
    });
  });

  test("returns only the difference when exchanged for a cheaper product", async () => {
    const { server, scanCode } = await openRefund();
    for (const name of ["Everything", "Exchange"]) await pressButton(name);

    await scanCode("SOCKS-1");
    for (const name of [/^Pay/, "Complete sale"]) await pressButton(name);

    expect(server.listRecords("shifts")[0].cashTotals).toEqual({ refund: -1000, sale: 300 });
  });
});
