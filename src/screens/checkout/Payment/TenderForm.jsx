import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Banner from "../../../components/molecules/Banner/Banner";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import Keypad from "../../../components/molecules/Keypad/Keypad";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { prorateAmount } from "../../../domain/money";
import { sumByMethod } from "../../../domain/tenders";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { completeSale } from "../../../state/completeSale";
import { addTender, chargeCode } from "../../../state/tenders";
import { useLayout } from "../../../theme";
import MethodPicker from "../../shared/MethodPicker";
import PaymentCodeSheet from "../../shared/PaymentCodeSheet";
import { METHOD_ICONS } from "../../shared/paymentMethods";
import ScanListener from "../../shared/ScanListener";
import AmountCard from "./AmountCard";
import AmountDue from "./AmountDue";
import PaymentNotices from "./PaymentNotices";
import PendingCharge from "./PendingCharge";
import QuickAmounts from "./QuickAmounts";
import { useStyles } from "./styles";
import { useTenderEntry } from "./useTenderEntry";

export default function TenderForm({ cart, totals, pendingTender }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const styles = useStyles();
  const register = useRegister();
  const { formatMoney } = useFormatters();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const availableBalance = (totals.member?.balance ?? 0) - sumByMethod(cart.tenders, "balance");
  const entry = useTenderEntry({ remainingAmount: totals.remainingAmount, availableBalance });
  const { method, tender, dueAmount } = entry;
  const canSubmit = tender !== null && (tender.isFinal || tender.amount > 0);
  const needsCode = method === "code" && dueAmount > 0;

  const [handleCode] = useAction((code) => chargeCode(register, tender.amount, code));
  const [handleSubmit, isSaving] = useAction(() => {
    if (needsCode) return setIsCodeSheetOpen(true);
    return tender.isFinal ? completeSale(register, totals, tender) : addTender(register, tender);
  });

  function getSubmitLabel() {
    if (needsCode) return t("payment.scanCode");
    if (!canSubmit || tender.isFinal) return t("payment.completeSale");
    return t("payment.takePart", { amount: formatMoney(tender.amount) });
  }

  // The form stays mounted, so that a declined charge returns to the same method and amount.
  if (pendingTender) return <PendingCharge cart={cart} tender={pendingTender} />;

  const footer = (
    <Row>
      <Button
        variant="secondary"
        label={t("payment.split")}
        isDisabled={dueAmount < 2}
        onPress={() => entry.setAmount(Math.min(prorateAmount(dueAmount, 1, 2), entry.maxAmount))}
      />
      <Button
        isFlexible
        label={getSubmitLabel()}
        isBusy={isSaving}
        isDisabled={!canSubmit}
        onPress={handleSubmit}
      />
    </Row>
  );

  return (
    <>
      <ScrollBody contentStyle={isShort && styles.shortContent}>
        <AmountDue cart={cart} totals={totals} dueAmount={dueAmount} />
        <PaymentNotices cart={cart} totals={totals} />
        {totals.remainingAmount > 0 && (
          <>
            <MethodPicker
              value={method}
              hasBalance={availableBalance > 0}
              onChange={entry.setMethod}
            />
            <AmountCard
              entry={entry}
              remainingAmount={totals.remainingAmount}
              onSubmit={() => canSubmit && handleSubmit()}
            />
            {method === "cash" ? (
              <QuickAmounts dueAmount={dueAmount} onSelect={entry.setAmount} />
            ) : (
              <Banner
                tone="info"
                icon={METHOD_ICONS[method]}
                message={t(`payment.hints.${method}`, { balance: formatMoney(availableBalance) })}
              />
            )}
            <Keypad onDigits={entry.appendDigits} onDelete={entry.deleteDigit} />
          </>
        )}
      </ScrollBody>
      <FooterBar>{footer}</FooterBar>
      {needsCode && canSubmit && <ScanListener onScan={handleCode} />}
      {isCodeSheetOpen && (
        <PaymentCodeSheet
          amount={tender.amount}
          onCode={handleCode}
          onClose={() => setIsCodeSheetOpen(false)}
        />
      )}
    </>
  );
}
