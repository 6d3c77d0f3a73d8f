import { buildLayoutContext } from "../../../test/printing";
import { getRowTitle } from "./breakdowns";

test.each([
  ["cashier", { name: "Mei", role: "owner" }, "Mei"],
  ["cashier", { name: "", role: "owner" }, "Owner"],
  ["category", { name: null }, "No category"],
  ["tender", { id: "cash" }, "Cash"],
])("titles the %s row %j", (groupBy, row, expected) => {
  expect(getRowTitle(buildLayoutContext(), groupBy, row)).toBe(expected);
});
