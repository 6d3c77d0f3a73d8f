import { screen } from "@testing-library/react-native";

import { buildProduct, buildPromotion, NOW } from "../../../test/builders";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

const product = buildProduct({ price: 1000, categoryId: "drinks" });
const apples = buildProduct({ name: "Apples", barcode: "A1", weighed: true, mainUnit: "kg" });
const api = { products: { listCosts: async (ids) => ids.map((id) => ({ id, cost: 700 })) } };

function renderEditor(query = `?productIds=${product.id}`) {
  const categories = [{ id: "drinks", name: "Drinks", icon: "water", color: "info" }];
  const records = {
    products: [product, apples],
    categories,
  };
  return renderApp({
    path: `promotion-edit${query}`,
    api,
    records,
    store: { timeZone: "America/Chicago" },
  });
}

async function openPromotion(fields) {
  const promotions = [buildPromotion({ productIds: [product.id], ...fields })];
  const app = await renderApp({
    path: "promotions",
    api,
    records: { products: [product], promotions },
  });
  await pressButton(/Buy 2 get 1/);
  return app;
}

test("shows a live example price", async () => {
  await renderEditor();

  await fillField("Percent off", "25");

  expect(await screen.findByText("Tea, 1 piece: $7.50 instead of $10.00")).toBeOnTheScreen();
});

test("warns when the offer sells below cost", async () => {
  await renderEditor();

  await fillField("Percent off", "31");

  expect(await screen.findByText("Tea would sell below cost.")).toBeOnTheScreen();
});

test("publishes a week that follows the store's midnights", async () => {
  const { server } = await renderEditor();

  await pressButton("Publish");

  expect(server.listRecords("promotions")).toMatchObject([
    { status: "active", startsAt: "2027-01-15T06:00:00.000Z", endsAt: "2027-01-22T06:00:00.000Z" },
  ]);
});

test("publishes tonight from 18:00 to the store's midnight", async () => {
  const { server } = await renderEditor();
  await pressButton("Tonight", "radio");

  await pressButton("Publish");

  expect(server.listRecords("promotions")).toMatchObject([
    { startsAt: "2027-01-16T00:00:00.000Z", endsAt: "2027-01-16T06:00:00.000Z" },
  ]);
});

test("publishes every evening as one promotion with daily hours", async () => {
  const { server } = await renderEditor();
  await pressButton("Every evening", "radio");

  await pressButton("Publish");

  expect(server.listRecords("promotions")).toMatchObject([
    { isDaily: true, startsAt: "2027-01-16T00:00:00.000Z", endsAt: "2027-02-14T06:00:00.000Z" },
  ]);
});

test("warns that a count promotion skips a weighed product", async () => {
  await renderEditor(`?productIds=${product.id},${apples.id}`);
  await pressButton(/^Kind of offer/);

  await pressButton(/^Buy some/, "radio");

  expect(await screen.findByText(/^Apples is sold by weight/)).toBeOnTheScreen();
});

test("warns of a product that a special price makes no cheaper", async () => {
  await renderEditor(`?productIds=${product.id},${apples.id}`);
  await pressButton("Fixed price", "radio");

  await fillField("Special price", "8");

  expect(await screen.findByText("Apples is no cheaper with this offer.")).toBeOnTheScreen();
});

test("refuses to publish a window that has passed", async () => {
  await openPromotion({ status: "draft", endsAt: "2027-01-10T00:00:00.000Z" });
  await pressButton("Edit");

  await pressButton("Publish");

  expect(screen.getByText("That has already passed.")).toBeOnTheScreen();
});

test.each([
  ["15T00:00", "16T00:00", /Jan 15$/],
  ["15T00:00", "22T00:00", /Jan 15 – Jan 21$/],
  ["15T18:00", "15T21:00", /Jan 15, 6:00\sPM – 9:00\sPM$/],
  ["15T18:00", "17T00:00", /Jan 15, 6:00\sPM – Jan 16, 11:59\sPM$/],
])("lists the window from January %s to %s", async (start, end, expectedText) => {
  const times = { startsAt: `2027-01-${start}:00.000Z`, endsAt: `2027-01-${end}:00.000Z` };

  await renderApp({ path: "promotions", records: { promotions: [buildPromotion(times)] } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("saves only the parameters of the chosen type", async () => {
  const { server } = await renderEditor();

  await pressButton(/^Kind of offer/);
  await pressButton(/^Buy some/, "radio");
  await pressButton("Save draft");

  expect(server.listRecords("promotions")[0].params).toEqual({ buyQty: 2, freeQty: 1 });
});

test("selects the products of a category", async () => {
  const { server } = await renderEditor("");

  await pressButton("Choose products");
  await pressButton("Drinks", "radio");
  for (const name of ["Select these", "Done", "Publish"]) await pressButton(name);

  expect(server.listRecords("promotions")[0].productIds).toEqual([product.id]);
});

test("refuses a discount without products", async () => {
  await renderEditor("");

  await pressButton("Publish");

  expect(screen.getByText("Choose at least one product.")).toBeOnTheScreen();
});

test("asks before leaving an edited form", async () => {
  await renderEditor("");
  await fillField("Percent off", "25");

  await pressButton("Back");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("ends a running promotion at the current time", async () => {
  const { server } = await openPromotion();

  for (const name of ["End now", "End promotion"]) await pressButton(name);

  expect(server.listRecords("promotions")[0].endsAt).toBe(NOW);
});

test("duplicates an ended promotion into a new window", async () => {
  const { server } = await openPromotion({ endsAt: "2027-01-02T00:00:00.000Z" });

  for (const name of ["Duplicate", "Publish"]) await pressButton(name);

  expect(server.listRecords("promotions")[1]).toMatchObject({
    type: "buy_x_get_y",
    endsAt: "2027-01-22T00:00:00.000Z",
  });
});
