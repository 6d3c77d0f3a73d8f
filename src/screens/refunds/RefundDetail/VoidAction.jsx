import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Stack from "../../../components/atoms/Stack/Stack";
import { calculateVoidCollection, findVoidBlocker } from "../../../domain/refunds";
import { useNotices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsOnline, useRegister } from "../../../hooks/useRegister";
import { submitOperation } from "../../../state/operations";

export default function VoidAction({ refund }) {
  const { t } = useTranslation();
  const register = useRegister();
  const isOnline = useIsOnline();
  const { showToast } = useNotices();
  const { formatMoney } = useFormatters();
  const blockerCode = findVoidBlocker(refund, register.engine.getTime());
  const disabledReason = blockerCode
    ? t(`errors.${blockerCode}`)
    : !isOnline && t("common.needsInternet");
  const collections = Object.entries(calculateVoidCollection(refund))
    .filter(([, amount]) => amount > 0)
    .map(([method, amount]) => t(`refunds.collect.${method}`, { amount: formatMoney(amount) }));

  const dialog = {
    title: t("refunds.voidTitle"),
    message: [...collections, t("refunds.voidMessage")].join(" "),
    confirmLabel: t("refunds.confirmVoid"),
  };
  const [handleVoid, isVoiding] = useConfirmedAction(dialog, async () => {
    await submitOperation(register, "refund.void", { id: refund.id });
    showToast([t("refunds.voided"), ...collections].join(" "));
  });

  return (
    <Stack gap="xs">
      <Button
        variant="danger"
        isCompact
        icon="ban"
        label={t("refunds.void")}
        isBusy={isVoiding}
        isDisabled={Boolean(disabledReason)}
        onPress={handleVoid}
      />
      {disabledReason && (
        <AppText variant="caption" color="secondary" align="center">
          {disabledReason}
        </AppText>
      )}
    </Stack>
  );
}
