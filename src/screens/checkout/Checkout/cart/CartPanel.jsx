import { memo } from "react";
import { useTranslation } from "react-i18next";

import Stack from "../../../../components/atoms/Stack/Stack";
import Banner from "../../../../components/molecules/Banner/Banner";
import { useCartTotals } from "../../../../hooks/useCartTotals";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useCartState, useScanState } from "../../../../hooks/useRegister";
import CartActions from "./CartActions";
import CartFooter from "./CartFooter";
import CartLines from "./CartLines";
import EmptyCart from "./EmptyCart";
import { useStyles } from "./styles";

/** The cart above its totals. On a phone, `replacement` is shown instead of the lines. */
function CartPanel({ replacement, onOpenCamera }) {
  const cart = useCartState((state) => state.cart);
  const totals = useCartTotals(cart);
  return (
    <>
      <Stack isFlexible gap="none">
        {replacement || <CartContents cart={cart} totals={totals} onOpenCamera={onOpenCamera} />}
      </Stack>
      <CartFooter cart={cart} totals={totals} />
    </>
  );
}

function CartContents({ cart, totals, onOpenCamera }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const isLookingUp = useScanState((scans) => scans.lookupCount > 0);
  const { exchange } = cart;

  return (
    <>
      <Stack gap="xs" style={styles.top}>
        {cart.pendingOperationId && (
          <Banner icon="time-outline" message={t("errors.cart_frozen")} />
        )}
        {exchange && (
          <Banner
            tone="info"
            icon="swap-horizontal"
            message={t("checkout.exchangeBanner", {
              number: exchange.sale.number,
              amount: formatMoney(exchange.refund.amount),
            })}
          />
        )}
        <CartActions />
        {isLookingUp && (
          <Banner tone="info" icon="search-outline" message={t("checkout.lookingUp")} />
        )}
      </Stack>
      <Stack isFlexible gap="none">
        {/* The list stays mounted, so that the first scan of a sale only adds a row. */}
        <CartLines cart={cart} totals={totals} />
        {cart.lines.length === 0 && <EmptyCart onOpenCamera={onOpenCamera} />}
      </Stack>
    </>
  );
}

export default memo(CartPanel);
