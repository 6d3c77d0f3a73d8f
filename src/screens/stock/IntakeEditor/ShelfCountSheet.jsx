import { useTranslation } from "react-i18next";
import { object } from "yup";

import Card from "../../../components/atoms/Card/Card";
import Section from "../../../components/molecules/Section/Section";
import { createQuantityField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";
import { useCollection } from "../../../hooks/useRegister";
import QuantityGrid, { mapVariantsById } from "../../products/VariantGrid/QuantityGrid";
import FormSheet from "../../shared/FormSheet";
import QuantityField from "../parts/QuantityField";
import { attachProducts, describeVariant } from "../parts/variantText";

/** Asks for the stock of `variants` before their first intake. Submits quantities by variant id. */
export default function ShelfCountSheet({ variants, onSubmit, onClose }) {
  const { t } = useTranslation();
  const items = attachProducts(variants, useCollection("products"));
  const itemIds = new Set(items.map(({ id }) => id));
  const createField = ({ product: { weighed } }) =>
    createQuantityField({ weighed, isZeroAllowed: true, isRequired: false });
  const form = useAppForm({
    schema: object({ quantities: object(mapVariantsById(items, createField)) }),
    defaultValues: { quantities: mapVariantsById(items, () => "0") },
    onSubmit: ({ quantities }) => onSubmit(quantities),
  });

  function renderProduct(product) {
    const uncountedVariants = product.variants.filter(({ id }) => itemIds.has(id));
    if (uncountedVariants.length > 1) {
      return (
        <Section key={product.id} title={product.name}>
          <Card>
            <QuantityGrid
              form={form}
              name="quantities"
              variants={uncountedVariants}
              weighed={product.weighed}
            />
          </Card>
        </Section>
      );
    }
    return uncountedVariants.map(({ id }) => (
      <QuantityField
        key={id}
        form={form}
        name={`quantities.${id}`}
        label={describeVariant(product, id)}
        product={product}
      />
    ));
  }

  return (
    <FormSheet
      form={form}
      title={t("intakes.shelfTitle")}
      subtitle={t("intakes.shelfMessage")}
      submitLabel={t("intakes.confirm")}
      onClose={onClose}
    >
      {[...new Set(items.map(({ product }) => product))].flatMap(renderProduct)}
    </FormSheet>
  );
}
