import npos from "npos";

import { decodePrintout } from "../../../dev/fakes/decodePrintout";
import { buildMember, buildProduct, buildSale, NOW } from "../../../test/builders";
import { buildLayoutContext } from "../../../test/printing";
import { encodeReceipt } from "./escPos";
import { buildReceiptHtml } from "./html";
import {
  buildPair,
  buildRefundSlip,
  buildSaleReceipt,
  buildText,
  buildTopUpSlip,
} from "./receiptLayout";

const context = buildLayoutContext({ receiptHeader: "12 Maple St\nOpen daily" });

const encodeRows = (rows, options) =>
  Buffer.from(encodeReceipt(rows, { columnCount: 32, ...options }));
const printLines = (rows, options) => decodePrintout(encodeRows(rows, options)).split("\n");

function buildReceipt(name, fields) {
  const sale = buildSale(buildProduct({ name }), fields);
  return buildSaleReceipt({ sale, member: buildMember({ points: 40, balance: 800 }), ...context });
}

test("prints a sale on 58 mm paper", () => {
  const rows = buildReceipt("Tea", { qty: 2, discount: 50, tax: 41, change: 50, pointsEarned: 4 });

  expect(printLines(rows).filter((line) => /\w/.test(line))).toEqual([
    "Corner Shop",
    "12 Maple St",
    "Open daily",
    "Sale 09-000001                  ",
    "Jan 15, 2027, 12:00 PM",
    "Tea",
    "  2 pieces × $2.50         $5.00",
    "Subtotal                   $5.00",
    "Discount                  -$0.50",
    "Tax included               $0.41",
    "Total                      $4.50",
    "Cash                       $4.50",
    "Change                     $0.50",
    "Points earned                  4",
    "Member                   Mei Lin",
    "Points now                    40",
    "Balance now                $8.00",
    "Thank you!",
    "[barcode]",
    "09-000001",
    "[cut]",
  ]);
});

test.each([
  ["Crème brûlée", 32, 14],
  ["红富士苹果", 32, 16],
  ["Café 咖啡", 48, 33],
])("aligns the amount after %s in %i columns", (label, columnCount, spaceCount) => {
  const [line] = printLines([buildPair(label, "¥12.00")], { columnCount });

  expect(line).toBe(`${label}${" ".repeat(spaceCount)}¥12.00`);
});

test("sends Chinese as GBK inside Chinese mode", () => {
  expect(encodeRows([buildText("合计")]).toString("hex")).toContain("1b74001c26bacfbcc61c2e1b7410");
});

test.each([
  ["Stone-ground organic oat biscuits", ["Stone-ground organic oat ", "biscuits"]],
  [`A${"茶".repeat(16)}`, [`A${"茶".repeat(15)}`, "茶"]],
  ["x".repeat(33), ["x".repeat(32), "x"]],
])("wraps %s", (text, expectedLines) => {
  expect(printLines([buildText(text)]).slice(0, 2)).toEqual(expectedLines);
});

test("moves an amount below a label that leaves it no room", () => {
  expect(printLines([buildPair("x".repeat(27), "$1.00")])[1]).toBe("$1.00".padStart(32));
});

test("substitutes characters that the printer lacks", () => {
  expect(printLines([buildText("Győr ₹5 ก")])[0]).toBe("Gyor Rs5 ?");
});

test("omits emoji", () => {
  expect(printLines([buildText("🍎Orchard👩‍🌾")])[0]).toBe("Orchard");
});

test.each([
  ["a line break", "Tea\r\nbags", "Tea  bags"],
  ["a quote", '12" pizza', '12" pizza'],
  ["the drawer command", "Tea\x1b\x70\x00\x19\xfa", "Tea p  ú"],
])("prints a name with %s as text", (_title, name, expectedLine) => {
  const lines = printLines(buildReceipt(name));

  expect(lines).toContain(expectedLine);
  expect(lines.join()).not.toContain("[drawer]");
});

test.each([32, 48])("an independent parser reads every byte at %i columns", async (columnCount) => {
  const bytes = encodeRows(buildReceipt("Café 咖啡"), { columnCount, opensDrawer: true });

  const { tree, entries } = await npos.parser().parse(bytes);

  expect(tree.reduce((total, node) => total + node.length, 0)).toBe(bytes.length);
  expect(entries.filter((entry) => entry.type === "raster")).toHaveLength(1);
});

test("splits a refund slip into exchange credit and money given back", () => {
  const sale = buildSale(buildProduct());
  const refund = {
    createdAt: NOW,
    amount: 250,
    lines: [{ saleLineId: sale.lines[0].id, qty: 1, amount: 250 }],
    payments: [{ method: "cash", amount: 250, creditedAmount: 100 }],
  };

  expect(printLines(buildRefundSlip({ refund, sale, ...context }))).toEqual(
    expect.arrayContaining([
      "Exchange credit            $1.00",
      "Given back: Cash           $1.50",
    ]),
  );
});

test("adds the bonus to the total of a top-up slip", () => {
  const topUp = { amount: 5000, bonus: 500, method: "cash" };
  const rows = buildTopUpSlip({ topUp, member: buildMember(), time: NOW, ...context });

  expect(printLines(rows)).toContain("Added to balance          $55.00");
});

test("keeps markup in a name as text in HTML", () => {
  const html = buildReceiptHtml(buildReceipt("<b>Tea</b>"), "Sale");

  expect(html).toContain("&lt;b&gt;Tea&lt;/b&gt;");
});
