import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOpenTab } from "../../../hooks/useOpenTab";

/** Says that sales of `amount` have no cost and are left out of profit. */
export default function UncostedBanner({ amount }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openTab = useOpenTab();
  if (amount <= 0) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      message={t("reports.uncostedNotice", { amount: formatMoney(amount) })}
      action={{ label: t("reports.addCosts"), onPress: () => openTab("Products") }}
    />
  );
}
