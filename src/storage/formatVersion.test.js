import { createDevice, createServer } from "../../test/device";
import { createMemoryStorage } from "../../test/memoryStorage";
import { getTotals, payCart, startRegister } from "../../test/openTestRegister";
import version1 from "./samples/version1.json";

// A sample is what a release left on a device. Never rewrite one; a new format adds its own.
describe.each([[1, version1]])("a device saved in format %i", (_version, sample) => {
  let register;

  beforeEach(async () => {
    const entries = Object.entries(sample.storage).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    const services = {
      storage: createMemoryStorage(Object.fromEntries(entries)),
      tokenStorage: createMemoryStorage(sample.tokenStorage),
    };
    const device = createDevice(createServer(), { services });
    device.setOnline(false);
    register = await startRegister(device);
  });

  async function listSaleNumbers() {
    await register.engine.loadHistory();
    return [...register.getRecords().sales.values()].map((sale) => sale.number).sort();
  }

  test("opens its store without a new sign-in", () => {
    expect(register.getStore().name).toBe("Corner Shop");
  });

  test("finds its product by barcode", () => {
    expect(register.findByBarcode("725272730706").product.name).toBe("Tea");
  });

  test("keeps its open cart", () => {
    expect(getTotals(register).total).toBe(500);
  });

  test("keeps its held cart", () => {
    expect(register.cart.getState().heldCarts).toMatchObject([{ lines: [{ qty: 1 }] }]);
  });

  test("keeps its language", () => {
    expect(register.app.preferences.getState().language).toBe("zh");
  });

  test("keeps its scale", () => {
    expect(register.app.devices.getState().scale.protocol).toBe("continuous");
  });

  test("lists its synced sale and its unsent one", async () => {
    expect(await listSaleNumbers()).toEqual(["01-000001", "01-000002"]);
  });

  test("continues its sale numbers", async () => {
    await payCart(register);

    expect((await listSaleNumbers()).at(-1)).toBe("01-000003");
  });
});
