import { useTranslation } from "react-i18next";

import AppText from "../../../../components/atoms/AppText/AppText";
import Button from "../../../../components/atoms/Button/Button";
import Row from "../../../../components/atoms/Row/Row";
import FooterBar from "../../../../components/molecules/FooterBar/FooterBar";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useRecord, useRegister } from "../../../../hooks/useRegister";
import { switchCart } from "../../../../state/cart";
import { useLayout } from "../../../../theme";
import CartSubtotals from "../../CartSubtotals";
import PayButton from "./PayButton";

export default function CartFooter({ cart, totals }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const register = useRegister();
  const { formatMoney } = useFormatters();
  const hintPromotion = useRecord("promotions", totals.spendHint?.promoId);

  return (
    <FooterBar isAboveTabBar={!isWide}>
      {hintPromotion && (
        <AppText variant="label" color="brand">
          {t("checkout.spendHint", {
            amount: formatMoney(totals.spendHint.missingAmount),
            saving: formatMoney(hintPromotion.params.discountAmount),
          })}
        </AppText>
      )}
      <CartSubtotals totals={totals} />
      <Row>
        <Button
          variant="secondary"
          icon="pause-outline"
          label={t("checkout.hold")}
          isDisabled={cart.lines.length === 0}
          onPress={() => switchCart(register)}
        />
        <PayButton cart={cart} totals={totals} />
      </Row>
    </FooterBar>
  );
}
