import { createStore } from "zustand/vanilla";

const RECENT_ERROR_COUNT = 10;

/** The toast and the confirmation dialog that the notice host shows. */
export function createNoticeStore() {
  return createStore((set, get) => ({
    toast: null,
    dialog: null,
    recentErrorCodes: [],

    /** `options` may hold `tone` and an `action` of `{label, onPress}`. */
    showToast: (message, options) => set({ toast: { message, tone: "success", ...options } }),

    showError(error, options) {
      if (error.name !== "AppError") console.error(error);
      const codes = [...get().recentErrorCodes, error.code ?? error.name];
      set({
        toast: { error, tone: "error", ...options },
        recentErrorCodes: codes.slice(-RECENT_ERROR_COUNT),
      });
    },

    hideToast: () => set({ toast: null }),

    /** Resolves to the user's answer. `dialog` is `{title, message, confirmLabel, isDestructive}`. */
    requestConfirmation(dialog) {
      get().dialog?.onAnswer(false);
      return new Promise((resolve) => {
        function onAnswer(isConfirmed) {
          set({ dialog: null });
          resolve(isConfirmed);
        }
        set({ dialog: { ...dialog, onAnswer } });
      });
    },
  }));
}
