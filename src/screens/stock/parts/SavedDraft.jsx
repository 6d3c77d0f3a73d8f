import { useCallback, useState } from "react";
import { useStore as useZustandStore } from "zustand";

import ErrorState from "../../../components/molecules/ErrorState/ErrorState";
import SkeletonList from "../../../components/molecules/SkeletonList/SkeletonList";
import { useNotices } from "../../../hooks/useApp";
import { useRegister } from "../../../hooks/useRegister";
import { useResource } from "../../../hooks/useResource";
import { loadStockDrafts, putStockDraft } from "../../../state/stockDrafts";

/**
 * Renders `children({draft, changeDraft, clearDraft})` for the draft saved under `draftKey`, or
 * for the result of `createDraft()`. `changeDraft` takes a function from the draft to its changes.
 */
export default function SavedDraft(props) {
  const register = useRegister();
  const loadDrafts = useCallback(() => loadStockDrafts(register), [register]);
  const { value: drafts, error, retry } = useResource(loadDrafts);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return drafts ? (
    <LoadedDraft key={props.draftKey} drafts={drafts} {...props} />
  ) : (
    <SkeletonList />
  );
}

function LoadedDraft({ drafts, draftKey, createDraft, children }) {
  const { showError } = useNotices();
  const [initialDraft] = useState(createDraft);
  const draft = useZustandStore(drafts, (state) => state[draftKey] ?? initialDraft);

  function changeDraft(getChanges) {
    // Several scans can arrive between two renders.
    const latestDraft = drafts.getState()[draftKey] ?? initialDraft;
    try {
      putStockDraft(drafts, draftKey, { ...latestDraft, ...getChanges(latestDraft) });
    } catch (error) {
      showError(error);
    }
  }

  return children({ draft, changeDraft, clearDraft: () => putStockDraft(drafts, draftKey, null) });
}
