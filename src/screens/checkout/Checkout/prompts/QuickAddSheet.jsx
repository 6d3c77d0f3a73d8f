import { useTranslation } from "react-i18next";
import { object } from "yup";

import Row from "../../../../components/atoms/Row/Row";
import Banner from "../../../../components/molecules/Banner/Banner";
import FormField from "../../../../components/molecules/FormField/FormField";
import { createAmountField, createTextField } from "../../../../domain/formFields";
import { listNicheUnits } from "../../../../domain/niches";
import { useAppForm } from "../../../../hooks/useAppForm";
import { usePermission, useRegister, useStoreSettings } from "../../../../hooks/useRegister";
import { quickAddProduct } from "../../../../state/scanning";
import FormSheet from "../../../shared/FormSheet";
import MoneyField from "../../../shared/MoneyField";
import WeighingFields, { usePriceLabel } from "../../../shared/WeighingFields";

export default function QuickAddSheet({ prompt, onClose }) {
  const { barcode, name = "", catalogRef = null, qty, isLookupSkipped } = prompt;
  const { t } = useTranslation();
  const register = useRegister();
  const { currencyDecimals, category } = useStoreSettings();
  const canSeeCost = usePermission("manageStock");

  const form = useAppForm({
    schema: object({
      name: createTextField(),
      price: createAmountField(currencyDecimals, { isPositive: true }),
      cost: createAmountField(currencyDecimals, { isRequired: false, extraPlaces: 2 }),
    }),
    defaultValues: {
      name,
      price: "",
      cost: "",
      weighed: false,
      mainUnit: listNicheUnits(category)[0],
    },
    async onSubmit(values) {
      await quickAddProduct(register, { ...values, barcode, catalogRef, qty });
      onClose();
    },
  });
  const priceLabel = usePriceLabel(form);

  return (
    <FormSheet
      form={form}
      title={t("checkout.quickAdd")}
      subtitle={barcode && t("checkout.barcode", { barcode })}
      submitLabel={t("checkout.saveAndAdd")}
      onClose={onClose}
    >
      {isLookupSkipped && (
        <Banner icon="cloud-offline-outline" message={t("checkout.catalogUnavailable")} />
      )}
      <FormField
        autoFocus={!name}
        form={form}
        name="name"
        label={t("common.name")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("price")}
      />
      <Row gap="md" align="flex-start">
        <MoneyField
          isFlexible
          autoFocus={Boolean(name)}
          form={form}
          name="price"
          label={priceLabel}
          onSubmitEditing={form.submitForm}
        />
        {canSeeCost && (
          <MoneyField isFlexible form={form} name="cost" label={t("checkout.optionalCost")} />
        )}
      </Row>
      <WeighingFields form={form} />
    </FormSheet>
  );
}
