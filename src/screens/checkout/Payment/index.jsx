import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import { useCartTotals } from "../../../hooks/useCartTotals";
import { useCartState, useRegister } from "../../../hooks/useRegister";
import { switchCart } from "../../../state/cart";
import Screen from "../../shared/Screen";
import { useUnapprovedReduction } from "../useUnapprovedReduction";
import { useWakeLock } from "../useWakeLock";
import CartSummary from "./CartSummary";
import TenderForm from "./TenderForm";
import { useChargeProgress } from "./useChargeProgress";

export default function PaymentScreen({ navigation }) {
  const { t } = useTranslation();
  const register = useRegister();
  const cart = useCartState((state) => state.cart);
  const [saleId] = useState(cart.id);
  const isCompleted = useCartState((state) => state.completedSaleId === saleId);
  const totals = useCartTotals(cart);
  const unapprovedAmount = useUnapprovedReduction(cart, totals);
  const pendingTender = useChargeProgress(cart, totals);
  useWakeLock();

  useEffect(() => {
    if (isCompleted) navigation.replace("SaleComplete", { saleId });
  }, [isCompleted, navigation, saleId]);

  function handleHold() {
    switchCart(register);
    navigation.goBack();
  }

  const renderNotice = (name, icon, action) => (
    <Screen>
      <EmptyState
        icon={icon}
        title={t(`payment.${name}Title`)}
        message={t(`payment.${name}Message`)}
        action={action}
      />
    </Screen>
  );
  const backAction = { label: t("payment.backToCart"), onPress: navigation.goBack };

  if (isCompleted) return <Screen />;
  if (cart.pendingOperationId) {
    return renderNotice("confirming", "time-outline", {
      label: t("payment.holdSale"),
      onPress: handleHold,
    });
  }
  if (!pendingTender) {
    if (cart.lines.length === 0) return renderNotice("empty", "cart-outline", backAction);
    if (unapprovedAmount > 0) return renderNotice("unapproved", "lock-closed-outline", backAction);
  }
  return (
    <Screen>
      <SplitView pane={<CartSummary totals={totals} />}>
        <TenderForm
          key={totals.remainingAmount}
          cart={cart}
          totals={totals}
          pendingTender={pendingTender}
        />
      </SplitView>
    </Screen>
  );
}
