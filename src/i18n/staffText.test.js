import { i18n } from "../../test/device";
import { describeStaff } from "./staffText";

test.each([
  [{ name: "Sam", role: "cashier" }, "Sam"],
  [{ name: "", role: "owner" }, "Owner"],
  [undefined, ""],
])("describes %j as %j", (staff, expected) => {
  expect(describeStaff(i18n.t, staff)).toBe(expected);
});
