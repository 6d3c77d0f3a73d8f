import { useCallback } from "react";

import { useNotices } from "./useApp";
import { useRegister } from "./useRegister";

/** Binds `action(register, ...args)` to a stable callback that shows an error as a toast. */
export function useRegisterAction(action) {
  const register = useRegister();
  const { showError } = useNotices();
  return useCallback(
    async (...args) => {
      try {
        await action(register, ...args);
      } catch (error) {
        showError(error);
      }
    },
    [action, register, showError],
  );
}
