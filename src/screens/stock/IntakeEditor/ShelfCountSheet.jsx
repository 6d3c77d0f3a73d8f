import { useTranslation } from "react-i18next";
import { object } from "yup";

import { createQuantityField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";
import { useCollection } from "../../../hooks/useRegister";
import FormSheet from "../../shared/FormSheet";
import QuantityField from "../parts/QuantityField";
import { attachProducts } from "../parts/variantText";

/** Asks for the stock of `variants` before their first intake. Submits quantities by variant id. */
export default function ShelfCountSheet({ variants, onSubmit, onClose }) {
  const { t } = useTranslation();
  const items = attachProducts(variants, useCollection("products"));
  const mapItems = (getValue) =>
    Object.fromEntries(items.map((item) => [item.id, getValue(item.product)]));
  const form = useAppForm({
    schema: object(
      mapItems(({ weighed }) => createQuantityField({ weighed, isZeroAllowed: true })),
    ),
    defaultValues: mapItems(() => "0"),
    onSubmit,
  });
  return (
    <FormSheet
      form={form}
      title={t("intakes.shelfTitle")}
      subtitle={t("intakes.shelfMessage")}
      submitLabel={t("intakes.confirm")}
      onClose={onClose}
    >
      {items.map(({ id, name, product }) => (
        <QuantityField key={id} form={form} name={id} label={name} product={product} />
      ))}
    </FormSheet>
  );
}
