import { parseAmount } from "./numberInput";

test.each([
  ["1.99", 2, 199],
  ["1,99", 2, 199],
  ["１２．５", 2, 1250],
  [" .5 ", 2, 50],
  ["1280", 0, 1280],
  ["1.005", 3, 1005],
])("parses %j with %i decimals as %i", (text, decimals, expected) => {
  expect(parseAmount(text, decimals)).toBe(expected);
});

test.each(["abc", "", "-1", "1e3", "1,234", "1,234.50", "9".repeat(400)])("refuses %j", (text) => {
  expect(parseAmount(text, 2)).toBeNull();
});
