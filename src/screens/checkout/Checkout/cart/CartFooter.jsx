import { useTranslation } from "react-i18next";

import AppText from "../../../../components/atoms/AppText/AppText";
import Button from "../../../../components/atoms/Button/Button";
import Row from "../../../../components/atoms/Row/Row";
import FooterBar from "../../../../components/molecules/FooterBar/FooterBar";
import SummaryRow from "../../../../components/molecules/SummaryRow/SummaryRow";
import { countItems } from "../../../../domain/cart";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useRecord, useRegister, useStoreSettings } from "../../../../hooks/useRegister";
import { switchCart } from "../../../../state/cart";
import { useLayout } from "../../../../theme";
import PayButton from "./PayButton";

export default function CartFooter({ cart, totals }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const register = useRegister();
  const { isTaxIncluded } = useStoreSettings();
  const { formatMoney } = useFormatters();
  const hintPromotion = useRecord("promotions", totals.spendHint?.promoId);
  const savingKinds = [...new Set(totals.savings.map((saving) => t(`savings.${saving.kind}`)))];
  const renderAmount = (label, amount, color) => (
    <SummaryRow variant="caption" color={color} label={label} value={formatMoney(amount)} />
  );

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
      {renderAmount(
        t("checkout.subtotal", { count: countItems(cart.lines) }),
        totals.subtotal,
        "secondary",
      )}
      {totals.discount > 0 && renderAmount(savingKinds.join(" · "), -totals.discount, "success")}
      {totals.tax > 0 && !isTaxIncluded && renderAmount(t("receipt.tax"), totals.tax, "secondary")}
      {totals.exchangeCredit > 0 &&
        renderAmount(t("receipt.exchangeCredit"), -totals.exchangeCredit, "info")}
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
