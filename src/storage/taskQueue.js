/** Returns `runTask(task)`, which runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  return function runTask(task) {
    // The caller of a failed task receives its error; the next task runs regardless.
    lastResult = lastResult.then(
      () => task(),
      () => task(),
    );
    return lastResult;
  };
}
