import { AppError } from "../domain/errors";
import { MAX_LINES } from "../domain/limits";
import { loadPersistentStore } from "./persistentStore";

const loadsByRegister = new WeakMap();

/** Resolves to the store of unfinished intakes and counts by key, which survives a restart. */
export async function loadStockDrafts(register) {
  if (!loadsByRegister.has(register)) {
    const { storage, app } = register;
    const onError = app.notices.getState().showError;
    loadsByRegister.set(register, loadPersistentStore({ storage, key: "stockDrafts", onError }));
  }
  try {
    return await loadsByRegister.get(register);
  } catch (error) {
    // The next call reads the storage again.
    loadsByRegister.delete(register);
    throw error;
  }
}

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
