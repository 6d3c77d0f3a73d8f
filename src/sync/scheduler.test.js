import { createScheduler } from "./scheduler";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks().useRealTimers());

test("doubles the delay after each failure", async () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  const runTimes = [];
  const scheduler = createScheduler(async () => {
    runTimes.push(Date.now());
    return false;
  });

  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(8000);

  expect(runTimes).toEqual([0, 1000, 3000, 7000]);
});

test("merges the requests made during a cycle into one more cycle", async () => {
  const runCycle = jest.fn(async () => true);
  const scheduler = createScheduler(runCycle);

  await Promise.all([1, 2, 3, 4].map(scheduler.requestRun));

  expect(runCycle).toHaveBeenCalledTimes(2);
});
