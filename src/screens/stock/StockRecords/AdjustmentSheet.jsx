import { useTranslation } from "react-i18next";
import { object } from "yup";

import AppText from "../../../components/atoms/AppText/AppText";
import Row from "../../../components/atoms/Row/Row";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { createQuantityField, createTextField } from "../../../domain/formFields";
import { hasSizedGoods } from "../../../domain/variantMatrix";
import { useNotices } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import { useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import FormSheet from "../../shared/FormSheet";
import StockPill from "../../shared/StockPill";
import QuantityField from "../parts/QuantityField";
import { findVariantLabel } from "../parts/variantText";

// Only "found" adds stock.
const REASONS = ["expired", "damaged", "lost", "ownUse", "supplierReturn", "found"];

export default function AdjustmentSheet({ product, variantId, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { showToast } = useNotices();
  const defaultReason = hasSizedGoods(useStoreSettings().category) ? "damaged" : "expired";
  const form = useAppForm({
    schema: object({
      qty: createQuantityField({ weighed: product.weighed }),
      note: createTextField({ isRequired: false }),
    }),
    defaultValues: { reason: defaultReason, qty: product.weighed ? "" : "1", note: "" },
    async onSubmit(values) {
      const qty = values.reason === "found" ? values.qty : -values.qty;
      await enqueueOperation(register, "stock.adjust", { ...values, variantId, qty });
      showToast(t("records.adjusted"));
      onClose();
    },
  });
  const reason = form.watch("reason");

  return (
    <FormSheet
      form={form}
      title={product.name}
      subtitle={findVariantLabel(product, variantId)}
      submitLabel={t("common.save")}
      onClose={onClose}
    >
      <Row>
        <AppText isFlexible color="secondary">
          {t("alerts.onHand")}
        </AppText>
        <StockPill product={product} variant={{ id: variantId }} />
      </Row>
      <FormField
        form={form}
        name="reason"
        component={SelectField}
        label={t("common.reason")}
        options={REASONS.map((value) => ({ value, label: t(`records.reasons.${value}`) }))}
      />
      <QuantityField
        autoFocus
        form={form}
        product={product}
        label={t(reason === "found" ? "records.addQty" : "records.removeQty")}
      />
      <FormField
        form={form}
        name="note"
        label={t("stock.note")}
        placeholder={t("common.optional")}
      />
    </FormSheet>
  );
}
