import { useTranslation } from "react-i18next";

import Chip from "../../../components/atoms/Chip/Chip";
import { calculatePointsValue } from "../../../domain/members";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsOnline, useStoreSettings } from "../../../hooks/useRegister";
import { useRegisterAction } from "../../../hooks/useRegisterAction";
import { setCartFields } from "../../../state/cart";

/** Turns the redemption of the member's points on and off, and shows what they take off. */
export default function PointsChip({ cart, totals }) {
  const { t } = useTranslation();
  const store = useStoreSettings();
  const isOnline = useIsOnline();
  const { formatMoney } = useFormatters();
  const setFields = useRegisterAction(setCartFields);
  const points = store.isRedemptionEnabled ? (totals.member?.points ?? 0) : 0;
  const isUsed = cart.pointsToRedeem > 0;
  const isUnavailable = !isOnline && !isUsed;
  const saving = totals.savings.find(({ kind }) => kind === "points");
  const amount =
    saving?.amount ?? Math.min(calculatePointsValue(points, store), totals.remainingAmount);
  if (amount <= 0) return null;

  return (
    <Chip
      role="switch"
      icon={isUsed ? "checkmark" : "star-outline"}
      label={
        isUnavailable
          ? t("payment.pointsOffline")
          : t("payment.usePoints", { amount: formatMoney(-amount) })
      }
      isSelected={isUsed}
      isDisabled={isUnavailable}
      onPress={() => setFields({ pointsToRedeem: isUsed ? 0 : points })}
    />
  );
}
