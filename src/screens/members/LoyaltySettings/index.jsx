import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { array, object } from "yup";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import FormField from "../../../components/molecules/FormField/FormField";
import Section from "../../../components/molecules/Section/Section";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { createAmountField, createDecimalField } from "../../../domain/formFields";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import { useStoreSettingsForm } from "../../../hooks/useStoreSettingsForm";
import FormScreen from "../../shared/FormScreen";
import MoneyField from "../../shared/MoneyField";
import LevelList from "./LevelList";

const MAX_TOP_UP_RULES = 20;

export default function LoyaltySettingsScreen() {
  const { t } = useTranslation();
  const store = useStoreSettings();
  const { formatDecimalInput, formatMoneyInput, formatWholeMoney } = useFormatters();
  const amountField = createAmountField(store.currencyDecimals, { isPositive: true });
  const amount = formatWholeMoney(10 ** store.currencyDecimals);

  const form = useStoreSettingsForm({
    schema: object({
      pointsPerCurrencyUnit: createDecimalField({ maxPlaces: 3, max: 1000 }),
      redemptionPointsPerCurrencyUnit: createDecimalField({ min: 1 }),
      topUpRules: array(object({ amount: amountField, bonus: amountField })),
    }),
    defaultValues: {
      pointsPerCurrencyUnit: formatDecimalInput(store.pointsPerCurrencyUnit),
      isRedemptionEnabled: store.isRedemptionEnabled,
      redemptionPointsPerCurrencyUnit: formatDecimalInput(store.redemptionPointsPerCurrencyUnit),
      topUpRules: store.topUpRules.map((rule) => ({
        amount: formatMoneyInput(rule.amount),
        bonus: formatMoneyInput(rule.bonus),
      })),
    },
  });
  const rules = useFieldArray({ control: form.control, name: "topUpRules" });

  return (
    <FormScreen form={form}>
      <LevelList />
      <Section title={t("members.tabs.points")}>
        <Card>
          <FormField
            form={form}
            name="pointsPerCurrencyUnit"
            inputMode="decimal"
            label={t("loyalty.earnRate", { amount })}
          />
          <FormField
            form={form}
            name="isRedemptionEnabled"
            component={SwitchRow}
            label={t("loyalty.redemption")}
          />
          <FormField
            form={form}
            name="redemptionPointsPerCurrencyUnit"
            inputMode="numeric"
            label={t("loyalty.redemptionRate", { amount })}
          />
        </Card>
      </Section>
      <Section title={t("loyalty.topUpBonuses")}>
        <Card>
          <AppText variant="caption" color="secondary">
            {t("loyalty.topUpHint")}
          </AppText>
          {rules.fields.map(({ id }, index) => (
            <Row key={id} align="flex-end">
              <MoneyField
                isFlexible
                form={form}
                name={`topUpRules.${index}.amount`}
                label={t("loyalty.topUpFrom")}
              />
              <MoneyField
                isFlexible
                form={form}
                name={`topUpRules.${index}.bonus`}
                label={t("members.txnKinds.bonus")}
              />
              <IconButton
                icon="trash-outline"
                color="error"
                label={t("loyalty.removeBonus")}
                onPress={() => rules.remove(index)}
              />
            </Row>
          ))}
          {rules.fields.length < MAX_TOP_UP_RULES && (
            <Button
              variant="secondary"
              isCompact
              icon="add"
              label={t("loyalty.addBonus")}
              onPress={() => rules.append({ amount: "", bonus: "" })}
            />
          )}
        </Card>
      </Section>
    </FormScreen>
  );
}
