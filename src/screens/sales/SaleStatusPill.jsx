import { useTranslation } from "react-i18next";

import Pill from "../../components/atoms/Pill/Pill";
import { useSyncData } from "../../hooks/useRegister";
import { selectUnsyncedIds } from "../../state/selectors";

export default function SaleStatusPill({ sale }) {
  const { t } = useTranslation();
  const isWaiting = useSyncData((data) => selectUnsyncedIds(data.outbox).has(sale.id));
  if (isWaiting)
    return <Pill tone="warning" icon="cloud-upload-outline" label={t("sync.waiting")} />;
  if (sale.status === "completed")
    return <Pill tone="secondary" icon="cloud-done-outline" label={t("sync.synced")} />;
  return (
    <Pill
      tone={sale.status === "refunded" ? "error" : "info"}
      label={t(`sales.statuses.${sale.status}`)}
    />
  );
}
