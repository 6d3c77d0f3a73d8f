import { useTranslation } from "react-i18next";

import {
  useCollection,
  useCurrentStaff,
  useIsOnline,
  usePermission,
  useSyncData,
  useSyncStatus,
} from "./useRegister";

/** Returns the refused operations and the server's flags that the current staff member may read. */
export function useAttentionItems() {
  const staff = useCurrentStaff();
  const isOwner = usePermission("manageStore");
  const rejections = useSyncData((data) => data.rejections);
  const flags = useCollection("flags");
  return {
    rejections: [...rejections.values()].filter(({ staffId }) => isOwner || staffId === staff.id),
    flags: isOwner ? [...flags.values()] : [],
  };
}

/** Returns the sync state as the `label`, `icon` and `tone` of a Pill. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasError = useSyncStatus((status) => status.error !== null);
  const count = useSyncData((data) => data.outbox.length);
  const { rejections, flags } = useAttentionItems();
  const attentionCount = rejections.length + flags.length;

  if (!isOnline || hasError) {
    const idleLabel = t(isOnline ? "sync.notSynced" : "sync.offline");
    const label = count > 0 ? t("sync.toSync", { count }) : idleLabel;
    return { label, icon: "cloud-offline-outline", tone: "warning" };
  }
  if (attentionCount > 0) {
    return {
      label: t("sync.toCheck", { count: attentionCount }),
      icon: "alert-circle-outline",
      tone: "error",
    };
  }
  return count > 0
    ? { label: t("sync.toSync", { count }), icon: "cloud-upload-outline", tone: "brand" }
    : { label: t("sync.synced"), icon: "cloud-done-outline", tone: "brand" };
}
