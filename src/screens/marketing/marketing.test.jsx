import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy";
import { shareAsync } from "expo-sharing";

import { buildProduct, buildPromotion, NOW } from "../../../test/builders";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { AppError } from "../../domain/errors";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-media-library/legacy", () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  saveToLibraryAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, create() {}, write() {} })),
}));

const product = buildProduct();
const poster = {
  id: "12345678-poster",
  scene: "campaign",
  image: { id: "image", width: 1654, height: 2339 },
  headline: "Tea time",
  copy: "Tea time at Corner Shop",
  promoId: null,
  hasMissingCharacters: true,
  incompleteTexts: ["Corner Shop 🍵", "ชา"],
  createdAt: NOW,
};
const plan = {
  kind: "clearance",
  promotion: buildPromotion({ productIds: [product.id], status: "draft", aiGenerated: true }),
  evidence: { dayCount: 40, amount: 8000 },
  extraSalesPct: 100,
  isBelowCost: false,
  copy: "Last chance",
  incompleteTexts: ["ชา"],
  posterVariation: 2,
  previewUri: "data:image/jpeg;base64,",
};

async function renderMarketing(path, { plans = [plan], generatePoster = async () => poster } = {}) {
  let savedPosters = [poster];
  const posters = {
    listScenePreviews: async () => [],
    listSavedPosters: async () => savedPosters,
    deletePoster: async () => (savedPosters = []),
    downloadPoster: async () => new Uint8Array([1, 2, 3]).buffer,
  };
  const ai = {
    poster: jest.fn(generatePoster),
    plan: async () => ({ plans, hasHistory: true, saleCount: 500, historyDays: 84 }),
  };
  const documents = { printHtml: jest.fn() };
  const app = await renderApp({
    path,
    api: { posters, products: { listCosts: async () => [] } },
    services: { ai, documents },
    records: { products: [product] },
  });
  return { ...app, ai, documents };
}

async function renderPoster(query = "") {
  const app = await renderMarketing(`poster?scene=campaign${query}`);
  await screen.findByText(poster.copy);
  return app;
}

function waitForRequest(ai, fields) {
  return waitFor(() => expect(ai.poster).toHaveBeenLastCalledWith(expect.objectContaining(fields)));
}

describe("poster", () => {
  test("requests the next variation on Try another", async () => {
    const { ai } = await renderPoster();

    await pressButton("Try another");

    await waitForRequest(ai, { scene: "campaign", variation: 1 });
  });

  test("regenerates with an edited headline", async () => {
    const { ai } = await renderPoster();

    await pressButton("Headline, Tea time");
    await fillField("Headline", "Hot tea");
    await pressButton("Update poster");

    await waitForRequest(ai, { headline: "Hot tea" });
  });

  test("regenerates with the chosen product", async () => {
    const { ai } = await renderPoster();

    await pressButton(/^Product,/);
    await pressButton(/^Tea/);

    await waitForRequest(ai, { productId: product.id });
  });

  test("recovers from a timeout on Retry", async () => {
    const generatePoster = jest
      .fn(async () => poster)
      .mockRejectedValueOnce(new AppError("timeout", "timeout of 20000ms exceeded"));
    await renderMarketing("poster", { generatePoster });
    await screen.findByText("That took too long");

    await pressButton("Retry");

    expect(await screen.findByText(poster.copy)).toBeOnTheScreen();
  });

  test("disables sharing while offline", async () => {
    const { setOnline } = await renderPoster();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
  });

  test("says when the promotion was left off", async () => {
    await renderPoster("&promotionId=ended");

    expect(screen.getByText(/^That promotion has ended/)).toBeOnTheScreen();
  });

  test("quotes the texts that lost characters", async () => {
    await renderPoster();

    expect(screen.getByText(/some or all of “Corner Shop 🍵”, “ชา”/)).toBeOnTheScreen();
  });

  test("says that a saved poster lost characters", async () => {
    await renderMarketing("poster-studio");
    await pressButton("Saved", "radio");

    await pressButton(/^Tea time/);

    expect(screen.getByText(/was left off this poster/)).toBeOnTheScreen();
  });

  test("copies the text", async () => {
    await renderPoster();

    await pressButton("Copy text");

    expect(setStringAsync).toHaveBeenLastCalledWith("Tea time at Corner Shop");
  });

  test.each([
    ["Share", shareAsync],
    ["Download", saveToLibraryAsync],
  ])("%s hands the image file to the system", async (label, systemFunction) => {
    await renderPoster();

    await pressButton(label);

    expect(systemFunction).toHaveBeenLastCalledWith("file:///cache/poster-12345678.jpg");
  });

  test("explains a denied photo permission", async () => {
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await renderPoster();

    await pressButton("Download");

    expect(await screen.findByText(/^Allow Awning to add photos/)).toBeOnTheScreen();
  });

  test("prints the image", async () => {
    const { documents } = await renderPoster();

    await pressButton("Print");

    expect(documents.printHtml.mock.calls[0][0]).toContain('src="data:image/jpeg;base64,AQID"');
  });

  test("deletes a saved poster after confirmation", async () => {
    await renderMarketing("poster-studio");
    await pressButton("Saved", "radio");
    await pressButton(/^Tea time/);

    await pressButton("Delete");
    await pressButton("Delete poster");

    expect(await screen.findByText("No saved posters yet")).toBeOnTheScreen();
  });
});

describe("planner", () => {
  test("words the evidence", async () => {
    await renderMarketing("planner");

    expect(await screen.findByText(/^Stock that cost you \$80\.00 .* 40 days/)).toBeOnTheScreen();
  });

  test("says when a clearance sells below cost", async () => {
    await renderMarketing("planner", { plans: [{ ...plan, isBelowCost: true }] });

    expect(await screen.findByText(/^This clearance can sell below cost/)).toBeOnTheScreen();
  });

  test("saves an accepted plan as a draft while offline", async () => {
    const { setOnline } = await renderMarketing("planner");
    await screen.findByText("Last chance");
    await setOnline(false);

    await pressButton("Accept plan");

    expect(await screen.findByText(/^Saved as a draft/)).toBeOnTheScreen();
  });

  test("opens the poster of an accepted plan in the same design", async () => {
    const { ai } = await renderMarketing("planner");
    await pressButton("Accept plan");

    await pressButton("Poster");

    await waitForRequest(ai, { promotionId: plan.promotion.id, variation: 2 });
  });

  test("quotes the texts that the plan's poster lost", async () => {
    await renderMarketing("planner");

    expect(await screen.findByText(/some or all of “ชา”/)).toBeOnTheScreen();
  });

  test("warns that the poster's offer is still a draft", async () => {
    const generatePoster = async () => ({ ...poster, promoId: plan.promotion.id });
    await renderMarketing("planner", { generatePoster });
    await pressButton("Accept plan");

    await pressButton("Poster");

    expect(await screen.findByText(/^This offer is still a draft/)).toBeOnTheScreen();
  });

  test("regenerates the poster after its promotion is edited", async () => {
    const generatePoster = async () => ({ ...poster, promoId: plan.promotion.id });
    const { ai } = await renderMarketing("planner", { generatePoster });
    for (const name of ["Accept plan", "Poster", "View"]) await pressButton(name);
    await fillField("Buy", "3");

    await pressButton("Publish");

    await waitFor(() => expect(ai.poster).toHaveBeenCalledTimes(2));
  });

  test.each([
    ["2", "Last chance"],
    ["3", /^You've changed this offer/],
  ])("after publishing a Buy 2 plan as Buy %s, shows %s", async (buyQty, expectedText) => {
    await renderMarketing("planner");
    for (const name of ["Accept plan", "Review and publish"]) await pressButton(name);
    await fillField("Buy", buyQty);

    await pressButton("Publish");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("asks for costs when there is no safe plan", async () => {
    await renderMarketing("planner", { plans: [] });

    expect(await screen.findByText("No safe offer to suggest")).toBeOnTheScreen();
  });
});
