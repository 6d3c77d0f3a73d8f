import { useAction } from "./useAction";
import { useNotices } from "./useApp";

/** A `useAction` that first asks with the destructive `dialog`: `{title, message, confirmLabel}`. */
export function useConfirmedAction(dialog, action) {
  const { requestConfirmation } = useNotices();
  return useAction(async (...args) => {
    if (await requestConfirmation({ isDestructive: true, ...dialog })) await action(...args);
  });
}
