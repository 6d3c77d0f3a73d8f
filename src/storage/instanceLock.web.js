const LOCK_NAME = "awning-storage";

let acquisition = null;

/**
 * Resolves once this tab is the only one that writes the local copy, and calls `onBlocked` if
 * another tab is. The lock is held until the tab closes.
 */
export function acquireInstanceLock(onBlocked) {
  acquisition ??= new Promise((resolve) => {
    function holdLock() {
      resolve();
      return new Promise(() => {});
    }
    navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      if (lock) return holdLock();
      onBlocked();
      return navigator.locks.request(LOCK_NAME, holdLock);
    });
  });
  return acquisition;
}
