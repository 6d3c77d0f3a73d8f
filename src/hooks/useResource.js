import { useEffect, useState } from "react";

/** Holds the result of `openResource()` while mounted. Both functions must keep their identity. */
export function useResource(openResource, closeResource) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const opening = openResource().then(
      (value) => ({ value }),
      (error) => ({ error }),
    );
    opening.then((outcome) => isCurrent && setResult(outcome));
    return () => {
      isCurrent = false;
      opening.then(({ value }) => value && closeResource?.(value));
    };
  }, [openResource, closeResource, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
