import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../../components/atoms/Button/Button";
import { useNotices } from "../../../../hooks/useApp";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useUnapprovedReduction } from "../../useUnapprovedReduction";

export default function PayButton({ cart, totals }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useNotices();
  const { formatMoney } = useFormatters();
  const unapprovedAmount = useUnapprovedReduction(cart, totals);

  function handlePay() {
    if (unapprovedAmount > 0) showToast(t("checkout.needsApproval"), { tone: "error" });
    else navigation.navigate("Payment");
  }

  return (
    <Button
      isFlexible
      label={t("checkout.pay")}
      value={formatMoney(totals.remainingAmount)}
      isDisabled={cart.lines.length === 0}
      onPress={handlePay}
    />
  );
}
