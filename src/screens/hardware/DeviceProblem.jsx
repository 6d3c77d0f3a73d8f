import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import Banner from "../../components/molecules/Banner/Banner";
import { describeError } from "../../i18n/errorText";

/** Says what to do about a device's `error`, after the optional `summary`. */
export default function DeviceProblem({ error, summary, onRetry }) {
  const { t } = useTranslation();
  const settingsAction = { label: t("camera.openSettings"), onPress: () => Linking.openSettings() };
  const retryAction = onRetry && { label: t("common.retry"), onPress: onRetry };
  return (
    <Banner
      icon="alert-circle-outline"
      message={[summary, describeError(t, error)].filter(Boolean).join(" ")}
      action={error.code === "bluetooth_denied" ? settingsAction : retryAction}
    />
  );
}
