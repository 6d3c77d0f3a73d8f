import FormField from "../../components/molecules/FormField/FormField";
import { useFormatters } from "../../hooks/useFormatters";

/** A FormField for an amount in the store's currency. */
export default function MoneyField(props) {
  const { currencySymbol } = useFormatters();
  return <FormField inputMode="decimal" selectTextOnFocus prefix={currencySymbol} {...props} />;
}
