import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import LargeAmount from "../../../components/atoms/LargeAmount/LargeAmount";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLayout } from "../../../theme";
import PointsChip from "./PointsChip";
import TenderChip from "./TenderChip";

/** The amount due and what lowers it. A short screen has them in one row, so the keypad fits. */
export default function AmountDue({ cart, totals, dueAmount }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { formatMoney } = useFormatters();
  const hasTenders = cart.tenders.length > 0;
  const label = (
    <AppText variant="caption" color="secondary">
      {t(hasTenders ? "payment.stillDueOf" : "payment.amountDue", {
        total: formatMoney(totals.total),
      })}
    </AppText>
  );
  const chips = (
    <>
      {(!hasTenders || cart.pointsToRedeem > 0) && <PointsChip cart={cart} totals={totals} />}
      {cart.tenders.map((tender) => (
        <TenderChip key={tender.id} cart={cart} tender={tender} />
      ))}
    </>
  );

  if (isShort) {
    return (
      <Row isWrapping justify="space-between">
        <Stack gap="none">
          {label}
          <AppText variant="figure" isNumeric>
            {formatMoney(dueAmount)}
          </AppText>
        </Stack>
        {chips}
      </Row>
    );
  }
  return (
    <Stack gap="none" align="center">
      {label}
      <LargeAmount amount={formatMoney(dueAmount)} />
      <Row isWrapping justify="center">
        {chips}
      </Row>
    </Stack>
  );
}
