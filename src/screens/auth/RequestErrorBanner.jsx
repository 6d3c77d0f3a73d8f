import { useTranslation } from "react-i18next";

import Banner from "../../components/molecules/Banner/Banner";
import { isConnectionError } from "../../domain/errors";
import { describeError } from "../../i18n/errorText";

export default function RequestErrorBanner({ error }) {
  const { t } = useTranslation();
  if (isConnectionError(error))
    return <Banner icon="cloud-offline-outline" message={t("auth.unreachable")} />;
  return <Banner tone="error" icon="alert-circle-outline" message={describeError(t, error)} />;
}
