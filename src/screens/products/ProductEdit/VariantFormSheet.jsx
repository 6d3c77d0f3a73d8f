import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { getVariantLabel } from "../../../domain/products";
import { createVariantSchema } from "../../../domain/productSchema";
import { useAppForm } from "../../../hooks/useAppForm";
import { useRouteNames } from "../../../hooks/useRouteNames";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";
import VariantFields from "./VariantFields";

/** Edits one cell of the matrix. `onSave` receives the changed drafts, with numbers as typed. */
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
  const { size } = draft.attrs;
  const sameSizeDrafts = otherDrafts.filter(({ attrs }) => size && attrs.size === size);
  const [isPriceShared, setIsPriceShared] = useState(false);
  const form = useAppForm({
    schema: createVariantSchema(productForm.schemaContext, {
      ...productValues,
      variants: otherDrafts,
    }),
    defaultValues: draft,
    onSubmit(_values, onSaved) {
      const editedDraft = form.getValues();
      const repricedDrafts = sameSizeDrafts.map((other) => ({
        ...other,
        price: editedDraft.price,
      }));
      onSave(isPriceShared ? [editedDraft, ...repricedDrafts] : [editedDraft]);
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
      {sameSizeDrafts.length > 0 && (
        <SwitchRow
          label={t("products.sharePrice", { size })}
          value={isPriceShared}
          onChange={setIsPriceShared}
        />
      )}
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
