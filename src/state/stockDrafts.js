import { AppError } from "../domain/errors";
import { MAX_LINES } from "../domain/limits";
import { memoizeByRecord } from "../domain/memoize";
import { loadPersistentStore } from "./persistentStore";

/** Resolves to the store of unfinished intakes and counts by key, which survives a restart. */
export const loadStockDrafts = memoizeByRecord((register) =>
  loadPersistentStore({
    storage: register.storage,
    key: "stockDrafts",
    onError: register.app.notices.getState().showError,
  }),
);

/** Saves `draft`, which has `lines`, under `key`. A null `draft` removes it. */
export function putStockDraft(drafts, key, draft) {
  if (draft?.lines.length > MAX_LINES) {
    throw new AppError("too_many_stock_lines", `line count exceeds maxLineCount=${MAX_LINES}`, {
      details: { maxLineCount: MAX_LINES },
    });
  }
  const { [key]: previousDraft, ...otherDrafts } = drafts.getState();
  drafts.setState(draft ? { ...otherDrafts, [key]: draft } : otherDrafts, true);
}
