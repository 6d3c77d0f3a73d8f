import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import { getVariantLabel } from "../../../domain/products";
import { createVariantSchema } from "../../../domain/productSchema";
import { useAppForm } from "../../../hooks/useAppForm";
import { useRouteNames } from "../../../hooks/useRouteNames";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";
import VariantFields from "./VariantFields";

/** Edits one cell of the matrix. `onSave` receives the draft as typed, for `productForm` to save. */
export default function VariantFormSheet({
  productForm,
  draft,
  otherDrafts,
  isSaved,
  onSave,
  onRemove,
  onClose,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasHistory = useRouteNames().includes("StockRecords") && isSaved;
  const productValues = productForm.getValues();
  const form = useAppForm({
    schema: createVariantSchema(productForm.schemaContext, {
      ...productValues,
      variants: otherDrafts,
    }),
    defaultValues: draft,
    onSubmit(_values, onSaved) {
      onSave(form.getValues());
      onSaved?.();
    },
  });
  const openHistory = () => navigation.navigate("StockRecords", { variantId: draft.id });

  return (
    <FormSheet
      form={form}
      title={getVariantLabel(draft) || productValues.name}
      subtitle={productValues.name}
      submitLabel={t("common.done")}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="price"
        label={t("products.variantPrice")}
        placeholder={productValues.price}
        hint={t("products.variantPriceHint")}
      />
      <VariantFields form={form} productForm={productForm} />
      <Row>
        {hasHistory && (
          <Button
            isCompact
            isFlexible
            variant="secondary"
            label={t("products.stockHistory")}
            onPress={() => form.submitForm(openHistory)}
          />
        )}
        {otherDrafts.length > 0 && (
          <Button
            isCompact
            isFlexible
            variant="danger"
            label={t("common.remove")}
            onPress={onRemove}
          />
        )}
      </Row>
    </FormSheet>
  );
}
