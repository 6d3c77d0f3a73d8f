import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useStore as useZustandStore } from "zustand";

import ErrorState from "../../../components/molecules/ErrorState/ErrorState";
import SkeletonList from "../../../components/molecules/SkeletonList/SkeletonList";
import { useNotices } from "../../../hooks/useApp";
import { useRegister } from "../../../hooks/useRegister";
import { loadStockDrafts, putStockDraft } from "../../../state/stockDrafts";

/**
 * Renders `children({draft, changeDraft, clearDraft})` for the draft saved under `draftKey`, or
 * for the result of `createDraft()`. `changeDraft` takes a function from the draft to its changes.
 */
export default function SavedDraft(props) {
  const register = useRegister();
  const {
    data: drafts,
    error,
    refetch,
  } = useQuery({ queryKey: ["stockDrafts"], queryFn: () => loadStockDrafts(register), gcTime: 0 });
  if (error) return <ErrorState error={error} onRetry={refetch} />;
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
