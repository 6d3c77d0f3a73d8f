import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";
import { creditRefund } from "../../../domain/exchanges";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import RefundDestinations from "../../shared/RefundDestinations";

/** Reports the credit of an exchange, and part payments that exceed the total. */
export default function PaymentNotices({ cart, totals }) {
  const { t } = useTranslation();
  const store = useStoreSettings();
  const { formatMoney } = useFormatters();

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
    </>
  );
}
