import { createMemoryStorage } from "../../test/memoryStorage";
import { createPinStorage } from "./pins";

async function failFiveTimes() {
  const clock = { now: jest.fn(() => 0) };
  const tokenStorage = createMemoryStorage();
  await createPinStorage(tokenStorage, clock).savePin("staff", "2468");
  for (let count = 0; count < 5; count += 1) {
    await expect(createPinStorage(tokenStorage, clock).verifyPin("staff", "0000")).rejects.toThrow(
      "does not match",
    );
  }
  return { clock, pins: createPinStorage(tokenStorage, clock) };
}

test("delays even the right PIN after five wrong ones, across restarts", async () => {
  const { pins } = await failFiveTimes();

  await expect(pins.verifyPin("staff", "2468")).rejects.toMatchObject({
    code: "pin_locked",
    details: { seconds: 30 },
  });
});

test("accepts the right PIN once the delay has passed", async () => {
  const { clock, pins } = await failFiveTimes();

  clock.now.mockReturnValue(30_000);

  await expect(pins.verifyPin("staff", "2468")).resolves.toBeUndefined();
});
