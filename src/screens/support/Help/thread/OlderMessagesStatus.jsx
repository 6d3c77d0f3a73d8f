import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import Banner from "../../../../components/molecules/Banner/Banner";
import { useTheme } from "../../../../theme";

export default function OlderMessagesStatus({ isLoading, error, loadMessages }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isLoading) return <ActivityIndicator color={colors.brand} aria-label={t("common.loading")} />;
  if (!error) return null;
  return (
    <Banner
      message={t("support.olderFailed")}
      action={{ label: t("common.retry"), onPress: loadMessages }}
    />
  );
}
