import { useTranslation } from "react-i18next";

import AppText from "../../components/atoms/AppText/AppText";
import Button from "../../components/atoms/Button/Button";
import Stack from "../../components/atoms/Stack/Stack";
import { useIsOnline } from "../../hooks/useRegister";

/** Says why the sales that only the server has, from `query`, are missing from a list. */
export default function OlderSalesNotice({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return null;
  return (
    <Stack gap="none" padding="lg" align="center">
      <AppText variant="caption" color="secondary" align="center">
        {t(isOnline ? "sales.olderFailed" : "sales.olderOffline")}
      </AppText>
      {isOnline && (
        <Button variant="plain" isCompact label={t("common.retry")} onPress={query.refetch} />
      )}
    </Stack>
  );
}
