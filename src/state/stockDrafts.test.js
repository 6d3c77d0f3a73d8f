import { openTestRegister } from "../../test/openTestRegister";
import { loadStockDrafts } from "./stockDrafts";

test("reads the drafts again after a failed read", async () => {
  const { register } = await openTestRegister();
  jest.spyOn(register.storage, "readValue").mockRejectedValueOnce(new Error("read failed"));
  await expect(loadStockDrafts(register)).rejects.toThrow("read failed");

  const drafts = await loadStockDrafts(register);

  expect(drafts.getState()).toEqual({});
});
