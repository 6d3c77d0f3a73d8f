import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Stack from "../../../../components/atoms/Stack/Stack";
import EmptyState from "../../../../components/molecules/EmptyState/EmptyState";
import ErrorState from "../../../../components/molecules/ErrorState/ErrorState";
import { isConnectionError } from "../../../../domain/errors";
import { useIsOnline, useRegister } from "../../../../hooks/useRegister";
import { useChat, useChatStatus } from "../../../../hooks/useSupport";
import { useStyles } from "./styles";

export default function EmptyThread() {
  const { t } = useTranslation();
  const { chatSync } = useRegister();
  const styles = useStyles();
  const hasLoaded = useChat((chat) => chat.hasLoaded);
  const error = useChatStatus((status) => status.error);
  const isOffline = !useIsOnline() || isConnectionError(error);

  if (hasLoaded || isOffline) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t("support.emptyTitle")}
        message={t(isOffline ? "support.emptyOffline" : "support.emptyMessage")}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={chatSync.requestSync} />;
  return (
    <Stack accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      <View style={[styles.skeleton, styles.ownSkeleton]} />
      <View style={styles.skeleton} />
    </Stack>
  );
}
