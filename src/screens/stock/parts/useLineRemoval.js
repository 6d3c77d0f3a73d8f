import { useTranslation } from "react-i18next";

import { useNotices } from "../../../hooks/useApp";

/** Returns `removeLine(line, name)`, which takes a line out of a draft and offers Undo. */
export function useLineRemoval(changeDraft) {
  const { t } = useTranslation();
  const { showToast } = useNotices();
  return function removeLine(line, name) {
    const listOtherLines = (draft) => draft.lines.filter(({ id }) => id !== line.id);
    const restoreLine = () => changeDraft((draft) => ({ lines: [line, ...listOtherLines(draft)] }));
    changeDraft((draft) => ({ lines: listOtherLines(draft) }));
    showToast(t("stock.removed", { name }), {
      action: { label: t("common.undo"), onPress: restoreLine },
    });
  };
}
