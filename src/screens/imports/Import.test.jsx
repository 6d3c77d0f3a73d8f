import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { pressButton, renderApp } from "../../../test/renderApp";
import { AppError } from "../../domain/errors";
import { shareFile } from "../../hardware/files/shareFile";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("../../hardware/files/shareFile");

const FILE = { name: "list.csv", uri: "file:///list.csv", size: 100 };
const REPORT = {
  columns: [{ title: "Born", sample: "01/02/1990", field: "birthday" }],
  availableFields: ["birthday"],
  missingFields: [],
  rows: [],
  errors: [
    { row: 3, column: "Born", code: "ambiguous_date", value: "01/02/1990", isSkipped: true },
  ],
  errorCount: 1,
  skippedRowCount: 1,
  newCount: 2,
  updatedCount: 0,
  unchangedCount: 0,
};

async function renderPreview({ file = FILE, report, runImport } = {}) {
  getDocumentAsync.mockResolvedValue({ assets: [file] });
  const imports = { previewImport: async () => ({ ...REPORT, ...report }), runImport };
  await renderApp({ path: "import?kind=members", api: { imports } });
  await pressButton("Choose a file");
}

test("names the row and column of a problem", async () => {
  await renderPreview();

  expect(await screen.findByText("Row 3 skipped · Born")).toBeOnTheScreen();
});

test("imports with the chosen date order", async () => {
  const runImport = jest.fn(async () => REPORT);
  await renderPreview({ runImport });

  await pressButton("How does this file write dates?");
  await pressButton(/^Day first/, "radio");
  await pressButton("Import 2 members");

  expect(runImport).toHaveBeenCalledWith(FILE, { kind: "members", dateOrder: "dmy" });
});

test("offers the next group of unit columns only", async () => {
  const columns = [{ title: "Pack", sample: "box", field: "unit1_name" }];
  await renderPreview({
    report: { columns, availableFields: ["unit1_name", "unit2_name", "unit3_name"] },
  });

  await pressButton(/^Pack/);

  expect(screen.getAllByRole("radio", { name: /^Bigger unit/ })).toHaveLength(2);
});

test("warns that a quantity column replaces saved stock", async () => {
  const columns = [{ title: "Qty", sample: "3", field: "stock" }];

  await renderPreview({ report: { columns, updatedCount: 1 } });

  expect(await screen.findByText(/^“Qty” replaces the stock/)).toBeOnTheScreen();
});

test("keeps the preview after a failed import", async () => {
  await renderPreview({ runImport: () => Promise.reject(new AppError("timeout", "timed out")) });

  await pressButton("Import 2 members");

  expect(screen.getByText(/^That took too long/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import 2 members" })).toBeEnabled();
});

test("refuses a file above the limit", async () => {
  await renderPreview({ file: { ...FILE, size: 21 * 2 ** 20 } });

  expect(await screen.findByText("That's too large. The limit is 20 MB.")).toBeOnTheScreen();
});

test("cannot start while offline", async () => {
  const app = await renderApp({ path: "import" });

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Choose a file" })).toBeDisabled();
});

test("shares an export under a dated name", async () => {
  const content = new ArrayBuffer(1);
  await renderApp({ path: "export", api: { imports: { downloadExport: async () => content } } });

  await pressButton(/^Members/, "radio");
  await pressButton("Export members");

  expect(shareFile).toHaveBeenCalledWith("members-2027-01-15.xlsx", content);
});
