import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../../components/atoms/Button/Button";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useRegister } from "../../../../hooks/useRegister";
import { setCartFields } from "../../../../state/cart";
import ApprovalSheet from "../../../staff/ApprovalSheet";
import { useUnapprovedReduction } from "../../useUnapprovedReduction";

export default function PayButton({ cart, totals }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const register = useRegister();
  const { formatMoney } = useFormatters();
  const unapprovedAmount = useUnapprovedReduction(cart, totals);
  const [isApprovalOpen, setIsApprovalOpen] = useState(false);

  function handlePay() {
    if (unapprovedAmount > 0) setIsApprovalOpen(true);
    else navigation.navigate("Payment");
  }

  function handleApproved(staffId) {
    setCartFields(register, { approval: { staffId, amount: unapprovedAmount } });
    setIsApprovalOpen(false);
    navigation.navigate("Payment");
  }

  return (
    <>
      <Button
        isFlexible
        label={t("checkout.pay")}
        value={formatMoney(totals.remainingAmount)}
        isDisabled={cart.lines.length === 0}
        onPress={handlePay}
      />
      {isApprovalOpen && (
        <ApprovalSheet
          subject={t("checkout.needsApproval", { amount: formatMoney(unapprovedAmount) })}
          onApproved={handleApproved}
          onClose={() => setIsApprovalOpen(false)}
        />
      )}
    </>
  );
}
