import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Banner from "../../../components/molecules/Banner/Banner";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { creditRefund } from "../../../domain/exchanges";
import { calculatePointsValue } from "../../../domain/members";
import { useAction } from "../../../hooks/useAction";
import { useNotices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsOnline, useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { useRegisterAction } from "../../../hooks/useRegisterAction";
import { setCartFields } from "../../../state/cart";
import { cancelTender } from "../../../state/tenders";
import { METHOD_ICONS } from "../../shared/paymentMethods";
import RefundDestinations from "../../shared/RefundDestinations";
import { useStyles } from "./styles";

/** What has already lowered the amount due: exchange credit, part payments and points. */
export default function PaymentAdjustments({ cart, totals }) {
  const { t } = useTranslation();
  const store = useStoreSettings();
  const { formatMoney } = useFormatters();
  const points = store.isRedemptionEnabled ? (totals.member?.points ?? 0) : 0;
  return (
    <>
      {cart.exchange && (
        <>
          <Banner
            tone="info"
            icon="swap-horizontal"
            message={t("payment.creditUsed", { amount: formatMoney(totals.exchangeCredit) })}
          />
          <RefundDestinations refund={creditRefund(cart.exchange, totals.total, store)} />
        </>
      )}
      {totals.remainingAmount < 0 && (
        <Banner
          tone="error"
          message={t("payment.overpaid", { amount: formatMoney(-totals.remainingAmount) })}
        />
      )}
      {cart.tenders.length > 0 && <TakenTenders cart={cart} />}
      {cart.tenders.length === 0 && calculatePointsValue(points, store) > 0 && (
        <PointsSwitch cart={cart} points={points} />
      )}
    </>
  );
}

function TakenTenders({ cart }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { requestConfirmation } = useNotices();
  const { formatMoney } = useFormatters();
  const [handleRemove] = useAction(async (tender) => {
    const isConfirmed = await requestConfirmation({
      title: t("payment.removeTitle"),
      message: t(`payment.removeMessages.${tender.method}`, { amount: formatMoney(tender.amount) }),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await cancelTender(register, cart, tender);
  });

  return (
    <Card isList>
      {cart.tenders.map((tender) => (
        <ListRow
          key={tender.id}
          icon={METHOD_ICONS[tender.method]}
          tone="success"
          title={t("payment.taken", { method: t(`methods.${tender.method}`) })}
          value={formatMoney(tender.amount)}
          trailing={
            <IconButton
              icon="close"
              color="secondary"
              label={t("payment.removeTender")}
              onPress={() => handleRemove(tender)}
            />
          }
        />
      ))}
    </Card>
  );
}

function PointsSwitch({ cart, points }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useStoreSettings();
  const isOnline = useIsOnline();
  const { formatMoney, formatNumber } = useFormatters();
  const setFields = useRegisterAction(setCartFields);
  const isUsed = cart.pointsToRedeem > 0;
  const values = {
    points: formatNumber(points),
    amount: formatMoney(calculatePointsValue(points, store)),
  };
  return (
    <Card padding="md" style={styles.pointsCard}>
      <SwitchRow
        label={t("payment.usePoints")}
        hint={isOnline ? t("payment.pointsWorth", values) : t("common.needsInternet")}
        value={isUsed}
        isDisabled={!isOnline && !isUsed}
        onChange={(isOn) => setFields({ pointsToRedeem: isOn ? points : 0 })}
      />
    </Card>
  );
}
