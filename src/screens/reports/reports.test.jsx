import { screen } from "@testing-library/react-native";

import { fillField, pressButton, renderApp, renderDevice } from "../../../test/renderApp";
import { AppError } from "../../domain/errors";

const FIGURES = { saleCount: 4, refundAmount: 0, netSales: 11_200 };
const BREAKDOWN = {
  rows: [{ id: "2027-01-15", name: "Tea", ...FIGURES }],
  rowCount: 1,
  totals: FIGURES,
  previousTotals: { ...FIGURES, netSales: 10_000 },
};
const NO_EXPENSES = { rows: [], rowCount: 0, totals: { amount: 0 }, previousTotals: { amount: 0 } };
const PROFIT = { salesAmount: 11_200, uncostedSales: 700, grossProfit: 4000, netProfit: 3000 };
const BREAK_EVEN = {
  status: "on_pace",
  grossProfit: 800_000,
  uncostedSales: 0,
  fixedCost: 1_000_000,
  ratePct: 80,
  projectedProfit: 1_653_333,
  expectedOn: "2027-01-19",
};
const PAYBACK = {
  status: "not_reached",
  investment: 5000,
  netProfit: -100,
  monthlyNetProfit: -200,
  paybackMonths: null,
};

function renderReports(path, endpoints) {
  const reports = {
    getBreakdown: async ({ groupBy }) => (groupBy === "expense" ? NO_EXPENSES : BREAKDOWN),
    getProfit: async () => ({ totals: PROFIT, previousTotals: PROFIT }),
    getBreakEven: async () => BREAK_EVEN,
    getPayback: async () => PAYBACK,
    ...endpoints,
  };
  return renderApp({ path, api: { reports } });
}

test("compares net sales with the week before", async () => {
  await renderReports("reports");

  expect(await screen.findByText("12% on last week")).toBeOnTheScreen();
});

test("names the sales that profit leaves out", async () => {
  await renderReports("reports");

  expect(await screen.findByText(/^\$7.00 of sales has no cost/)).toBeOnTheScreen();
});

test("asks for the fixed cost when it is zero", async () => {
  const breakEven = { ...BREAK_EVEN, status: "no_fixed_cost", fixedCost: 0, ratePct: null };

  await renderReports("reports", { getBreakEven: async () => breakEven });

  expect(await screen.findByRole("button", { name: "Enter fixed costs" })).toBeOnTheScreen();
});

test("shows the last figures with their time after an offline restart", async () => {
  const device = await renderReports("reports");
  await screen.findByText("80%");
  screen.unmount();
  await device.setOnline(false);
  device.server.clock.time += 24 * 60 * 60 * 1000;

  await renderDevice(device, "reports");

  expect(await screen.findByText(/^Figures from Jan 15, 2027, 12:00/)).toBeOnTheScreen();
  expect(screen.getByText("80%")).toBeOnTheScreen();
});

test("offers Retry for a failed figure while another is still loading", async () => {
  await renderReports("report?name=forecast", {
    getBreakEven: () => Promise.reject(new AppError("unknown", "status=500", { status: 500 })),
    getPayback: () => new Promise(() => {}),
  });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("gives the day on which the month should break even", async () => {
  await renderReports("report?name=forecast");

  expect(await screen.findByText("At this pace you break even on January 19.")).toBeOnTheScreen();
});

test("shows payback as not reached without a net profit", async () => {
  await renderReports("report?name=forecast");

  expect(await screen.findByText("Not reached")).toBeOnTheScreen();
});

test("does not total the sales of promotions that share one", async () => {
  const figures = { saleCount: 1, salesAmount: 2000, discountAmount: 100 };
  const totals = { saleCount: 2, salesAmount: 4000, discountAmount: 200 };
  const rows = ["Markdown", "Multi-buy"].map((name) => ({ id: name, name, ...figures }));
  const getBreakdown = async () => ({ rows, rowCount: 2, totals, previousTotals: totals });

  await renderReports("report?name=promotion", { getBreakdown });

  await screen.findByText("Markdown");
  expect(screen.queryByText(/2 sales|\$40\.00/)).toBeNull();
});

test("words the quantity of waste as lost", async () => {
  const totals = { qty: 2.5, costValue: 800, shortfallAmount: 160 };
  const rows = [{ id: "leeks", name: "Leeks", unit: "kg", ...totals }];
  const getBreakdown = async () => ({ rows, rowCount: 1, totals, previousTotals: totals });

  await renderReports("report?name=waste", { getBreakdown });

  expect(await screen.findByText("2.500 kg lost · $1.60 missing at counts")).toBeOnTheScreen();
});

test("requests a workbook in the app's language", async () => {
  const downloadReport = jest.fn().mockRejectedValue(new AppError("timeout", "no response"));
  await renderReports("report?name=category", { downloadReport });

  await pressButton("Export to Excel");

  expect(downloadReport.mock.calls[0][0]).toMatchObject({ report: "category", language: "en" });
});

test("repeats a failed expense save with the same id and values", async () => {
  const saveExpense = jest.fn().mockRejectedValueOnce(new AppError("timeout", "no response"));
  await renderReports("report?name=expense", { saveExpense });
  await pressButton("Add expense");
  await fillField("Amount", "12.50");
  await pressButton(/^Category/);
  await pressButton("Repairs", "radio");
  await pressButton("Save");

  await pressButton("Save");

  expect(saveExpense).toHaveBeenNthCalledWith(2, saveExpense.mock.calls[0][0], {
    amount: 1250,
    category: "repairs",
    spentOn: "2027-01-15",
    note: "",
    isFixedCost: false,
  });
});

test("refuses to assess a product with a price of zero", async () => {
  await renderReports("report?name=feasibility");
  await fillField("Selling price", "0");

  await pressButton("Check product");

  expect(await screen.findByText("Enter more than zero.")).toBeOnTheScreen();
});
