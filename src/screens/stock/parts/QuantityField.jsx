import { useTranslation } from "react-i18next";

import FormField from "../../../components/molecules/FormField/FormField";
import { useFormatters } from "../../../hooks/useFormatters";

/** A FormField for a quantity in the main unit of `product`. */
export default function QuantityField({ product, ...props }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  return (
    <FormField
      selectTextOnFocus
      name="qty"
      label={t("common.quantity")}
      inputMode={product.weighed ? "decimal" : "numeric"}
      suffix={formatUnit(product.mainUnit, 2)}
      {...props}
    />
  );
}
