import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import FieldFrame from "../../../components/atoms/FieldFrame/FieldFrame";
import Row from "../../../components/atoms/Row/Row";
import Banner from "../../../components/molecules/Banner/Banner";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { REFUND_REASONS } from "../../../domain/refunds";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOpenTab } from "../../../hooks/useOpenTab";
import { useIsOnline, useRegister } from "../../../hooks/useRegister";
import { useSlipPrinter } from "../../../hooks/useSlipPrinter";
import { canRefundOffline, issueRefund, startExchange } from "../../../state/refunds";
import RefundDestinations from "../../shared/RefundDestinations";
import ReturnRow from "./ReturnRow";
import { useRefundDraft } from "./useRefundDraft";

export default function RefundForm({ sale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const register = useRegister();
  const isOnline = useIsOnline();
  const { formatMoney } = useFormatters();
  const { printRefund } = useSlipPrinter();
  const draft = useRefundDraft(sale);
  const { refund } = draft;
  const needsConnection = !isOnline && !canRefundOffline(register, refund);
  const isDisabled = !draft.isComplete || needsConnection;
  const reasonOptions = REFUND_REASONS.map((value) => ({
    value,
    label: t(`refunds.reasons.${value}`),
  }));

  const [handleRefund, isRefunding] = useAction(async () => {
    const refundId = generateId();
    await issueRefund(register, { id: refundId, ...refund });
    printRefund({ refund: register.getRecords().refunds.get(refundId), sale });
    navigation.replace("RefundDetail", { saleId: sale.id, refundId });
  });
  const [handleExchange] = useAction(() => {
    startExchange(register, sale, { id: generateId(), ...refund });
    openTab("Checkout");
  });

  return (
    <>
      <ScrollBody>
        <Row>
          <AppText isFlexible variant="heading">
            {t("refunds.chooseItems")}
          </AppText>
          <Button
            variant="plain"
            isCompact
            label={t("refunds.selectAll")}
            onPress={draft.selectAll}
          />
        </Row>
        <Card isList>
          {draft.rows.map((row) => (
            <ReturnRow
              key={row.line.id}
              row={row}
              onChangeText={(text) => draft.setQtyText(row.line.id, text)}
            />
          ))}
        </Card>
        <Card gap="xs">
          <FieldFrame label={t("common.reason")}>
            <ChipRow
              isWrapping
              options={reasonOptions}
              value={refund.reason}
              onChange={draft.selectReason}
            />
          </FieldFrame>
          <SwitchRow
            label={t("refunds.restock")}
            value={draft.isRestocked}
            onChange={draft.setIsRestocked}
          />
        </Card>
        <RefundDestinations refund={refund} />
      </ScrollBody>
      <FooterBar>
        {needsConnection && (
          <Banner icon="cloud-offline-outline" message={t("refunds.needsInternet")} />
        )}
        <Row>
          <Button
            variant="secondary"
            label={t("refunds.exchange")}
            isDisabled={isDisabled}
            onPress={handleExchange}
          />
          <Button
            isFlexible
            label={t("refunds.refund")}
            value={formatMoney(refund.amount + refund.cashRounding)}
            isBusy={isRefunding}
            isDisabled={isDisabled}
            onPress={handleRefund}
          />
        </Row>
      </FooterBar>
    </>
  );
}
