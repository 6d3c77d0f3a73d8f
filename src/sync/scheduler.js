const IDLE_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1000;

/**
 * Runs `runCycle`, which resolves to whether it succeeded, one call at a time: on request, on a
 * slow timer, and after a failure with exponential backoff and jitter.
 */
export function createScheduler(runCycle) {
  let activeRun = null;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let timer = null;

  async function runRequestedCycles() {
    while (isRequested && !isStopped) {
      isRequested = false;
      failureCount = (await runCycle()) ? 0 : failureCount + 1;
    }
    activeRun = null;
    if (!isStopped) timer = setTimeout(requestRun, calculateDelay(failureCount));
  }

  /** Resolves after a cycle that started after this call. */
  function requestRun() {
    if (isStopped) return Promise.resolve();
    clearTimeout(timer);
    isRequested = true;
    activeRun ??= runRequestedCycles();
    return activeRun;
  }

  function stopRuns() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { requestRun, stopRuns };
}

function calculateDelay(failureCount) {
  if (failureCount === 0) return IDLE_INTERVAL_MS;
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), IDLE_INTERVAL_MS);
  return delay * (0.5 + Math.random() / 2);
}
