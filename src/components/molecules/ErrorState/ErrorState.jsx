import { useTranslation } from "react-i18next";

import { isConnectionError } from "../../../domain/errors";
import { describeError } from "../../../i18n/errorText";
import EmptyState from "../EmptyState/EmptyState";

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const appearance = isConnectionError(error)
    ? { icon: "cloud-offline-outline", tone: "warning", title: t("common.offlineTitle") }
    : { icon: "alert-circle-outline", tone: "error", title: t("common.errorTitle") };
  return (
    <EmptyState
      {...appearance}
      message={describeError(t, error)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
