import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";
import { object } from "yup";

import Row from "../../../components/atoms/Row/Row";
import FormField from "../../../components/molecules/FormField/FormField";
import { createTextField } from "../../../domain/formFields";
import { listActiveVariants } from "../../../domain/products";
import {
  filterByAttrs,
  findOption,
  listOptions,
  MAX_VARIANTS,
} from "../../../domain/variantMatrix";
import { useAppForm } from "../../../hooks/useAppForm";
import { useRegister } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import FormSheet from "../../shared/FormSheet";

/** Adds one variant to `product`, and passes its id to `onCreate`. */
export default function NewVariantSheet({ product, size, onCreate, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const variants = listActiveVariants(product);
  const colors = listOptions(variants, "color");
  const createOptionField = (attribute) =>
    createTextField({ isRequired: listOptions(variants, attribute).some(Boolean) }).transform(
      (text) => findOption(variants, attribute, text) ?? text,
    );

  function findProblem(attrs) {
    if (filterByAttrs(variants, attrs).length > 0) return { key: "intakes.variantExists" };
    return (
      variants.length >= MAX_VARIANTS && { key: "products.tooManyVariants", limit: MAX_VARIANTS }
    );
  }

  const form = useAppForm({
    schema: object({ size: createOptionField("size"), color: createOptionField("color") }),
    defaultValues: { size, color: colors.length === 1 ? colors[0] : "" },
    async onSubmit(attrs) {
      const message = findProblem(attrs);
      if (message) {
        form.setError("size", { message });
        return;
      }
      const variant = { id: generateId(), attrs };
      await enqueueOperation(register, "product.save", { id: product.id, variants: [variant] });
      onCreate(variant.id);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t("intakes.newVariant")}
      subtitle={product.name}
      submitLabel={t("intakes.addVariant")}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start">
        <FormField
          isFlexible
          form={form}
          name="size"
          label={t("imports.fields.size")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField isFlexible form={form} name="color" label={t("imports.fields.color")} />
      </Row>
    </FormSheet>
  );
}
