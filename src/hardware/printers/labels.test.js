import npos from "npos";

import { decodePrintout } from "../../../dev/fakes/decodePrintout";
import { buildProduct } from "../../../test/builders";
import { buildLayoutContext } from "../../../test/printing";
import { encodeEscPosLabels } from "./escPos";
import { buildLabelSheetHtml } from "./html";
import { buildLabel, LABEL_SIZES } from "./labelLayout";
import { encodeTsplLabels } from "./tspl";

const OPTIONS = { size: LABEL_SIZES["40x30"] };
const product = buildProduct({ barcode: "6901234567892" });
const LABEL = buildLabel(
  { product, variant: { ...product.variants[0], attrs: { size: "500 g" } }, copies: 2 },
  buildLayoutContext().formatters,
);

const printTspl = (fields) => decodePrintout(encodeTsplLabels([{ ...LABEL, ...fields }], OPTIONS));

test("encodes a label in TSPL", () => {
  expect(printTspl().trim().split("\n")).toEqual([
    "SIZE 40 mm,30 mm",
    "GAP 2 mm,0 mm",
    "DIRECTION 1",
    "REFERENCE 0,0",
    "CODEPAGE 1252",
    "CLS",
    'TEXT 16,16,"2",0,1,1,"Tea"',
    'TEXT 16,42,"2",0,1,1,"500 g"',
    'TEXT 16,68,"2",0,2,2,"$2.50"',
    'TEXT 136,92,"2",0,1,1," /piece"',
    'TEXT 82,200,"2",0,1,1,"6901234567892"',
    'BARCODE 65,122,"EAN13",72,0,0,2,2,"690123456789"',
    "PRINT 1,2",
  ]);
});

test.each([
  ["Chinese in the Chinese font", { name: "红富士 é" }, '"TSS24.BF2",0,1,1,"红富士 e"'],
  ["a quote and a line break as text", { name: 'A"\r\nPRINT 9' }, '"A”  PRINT 9"'],
  ["a long price at single size", { priceText: "$1,234,567.00" }, '0,1,1,"$1,234,567.00"'],
  ["a large name without a barcode", { barcode: "" }, '16,16,"2",0,2,2,"Tea"'],
  ["a large price without a barcode", { barcode: "" }, '16,136,"2",0,3,3,"$2.50"'],
  [
    "a long name whole",
    { barcode: "", name: "Vine ripened tomatoes" },
    '1,1,"Vine ripened tomatoes"',
  ],
  ["a UPC-A code", { barcode: "036000291452" }, '"UPCA",72,0,0,2,2,"03600029145"'],
  ["a custom code as Code 128", { barcode: "TEA-1" }, '"128",72,0,0,2,2,"TEA-1"'],
])("prints %s", (_title, fields, expectedText) => {
  expect(printTspl(fields)).toContain(expectedText);
});

test.each(["", "茶", "A-VERY-LONG-CUSTOM-CODE"])("prints no bars for the barcode %j", (barcode) => {
  expect(printTspl({ barcode })).not.toContain("BARCODE");
});

test("feeds to the next label after each ESC/POS copy", () => {
  expect(decodePrintout(encodeEscPosLabels([LABEL], OPTIONS))).toBe(
    "Tea\n500 g\n$2.50 /piece\n[barcode]\n6901234567892\n[next label]\n".repeat(2),
  );
});

test("an independent parser reads every byte of an ESC/POS label", async () => {
  const bytes = Buffer.from(encodeEscPosLabels([LABEL], OPTIONS));

  const { tree } = await npos.parser().parse(bytes);

  expect(tree.reduce((total, node) => total + node.length, 0)).toBe(bytes.length);
});

test("starts a second A4 sheet at the 25th label", () => {
  const html = buildLabelSheetHtml([{ ...LABEL, copies: 25 }], "Labels");

  expect(html.match(/<section>/g)).toHaveLength(2);
});

test("keeps markup in a name as text on a sheet", () => {
  expect(buildLabelSheetHtml([{ ...LABEL, name: "</text>" }], "Labels")).toContain("&lt;/text&gt;");
});

test.each(["ทุเรียน", "₹120"])("keeps %s, which label printers lack, on a sheet", (name) => {
  expect(buildLabelSheetHtml([{ ...LABEL, name }], "Labels")).toContain(`>${name}<`);
});
