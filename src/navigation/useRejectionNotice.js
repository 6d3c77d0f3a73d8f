import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useNotices } from "../hooks/useApp";
import { useRegister } from "../hooks/useRegister";

/** Tells the user when the server refuses a queued change. Direct ones report for themselves. */
export function useRejectionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useRegister();
  const { showToast } = useNotices();

  useEffect(
    () =>
      data.subscribe(({ rejections }, previous) => {
        const isNew = ({ id, isDirect }) => !isDirect && !previous.rejections.has(id);
        if (![...rejections.values()].some(isNew)) return;
        const action = { label: t("common.view"), onPress: () => navigation.navigate("Sync") };
        showToast(t("sync.changeRefused"), { tone: "error", action });
      }),
    [data, navigation, showToast, t],
  );
}
