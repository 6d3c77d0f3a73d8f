import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useNotices } from "./useApp";

/** Returns a function that resolves to whether the user agrees to lose what was typed. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotices();
  return () =>
    requestConfirmation({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
}

/** Asks before a screen with an edited form is left. Returns `leaveScreen`, which does not ask. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate = navigation.goBack) {
    isLeavingRef.current = true;
    navigate();
  };
}
