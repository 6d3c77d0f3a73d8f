import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import AmountHero from "../../../components/molecules/AmountHero/AmountHero";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { useSlipPrinter } from "../../../hooks/useSlipPrinter";
import { recordTopUp, topUpByCode } from "../../../state/topUps";
import PaymentCodeSheet from "../../shared/PaymentCodeSheet";
import TopUpForm from "./TopUpForm";

export default function TopUpSheet({ member, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { formatMoney } = useFormatters();
  const { printTopUp } = useSlipPrinter();
  const [{ step, topUp }, setProgress] = useState({ step: "form" });

  function finishTopUp(recordedTopUp) {
    setProgress({ step: "done", topUp: recordedTopUp });
    printTopUp({ topUp: recordedTopUp, member: register.getRecords().members.get(member.id) });
  }

  async function handleSubmit(newTopUp) {
    if (newTopUp.method === "code") return setProgress({ step: "code", topUp: newTopUp });
    await recordTopUp(register, newTopUp);
    return finishTopUp(newTopUp);
  }

  const reopenForm = () => setProgress({ step: "form", topUp });
  const [handleCode, isCharging] = useAction(async (code) => {
    if (await topUpByCode(register, topUp, code)) finishTopUp(topUp);
  });

  if (step === "done") {
    return (
      <Sheet
        title={t("members.toppedUp")}
        subtitle={member.name}
        footer={<Button label={t("common.done")} onPress={onClose} />}
        onClose={onClose}
      >
        <AmountHero
          label={t("members.newBalance")}
          amount={formatMoney(member.balance)}
          detail={`${t("saleComplete.paidAmount", { amount: formatMoney(topUp.amount) })} · ${t(`methods.${topUp.method}`)}`}
        />
      </Sheet>
    );
  }
  if (isCharging) {
    return (
      <Sheet
        title={t("payment.chargingTitle", { amount: formatMoney(topUp.amount) })}
        subtitle={member.name}
        onClose={onClose}
      >
        <AmountHero
          icon="time-outline"
          tone="brand"
          label={t("members.topUp")}
          amount={formatMoney(topUp.amount)}
          detail={t("payment.chargingMessage")}
        />
      </Sheet>
    );
  }
  if (step === "code")
    return <PaymentCodeSheet amount={topUp.amount} onCode={handleCode} onClose={reopenForm} />;
  return (
    <TopUpForm
      member={member}
      initialAmount={topUp?.amount}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
