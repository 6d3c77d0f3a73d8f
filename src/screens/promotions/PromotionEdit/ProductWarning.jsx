import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";

/** Counts the products of `examples` and names the first. Renders nothing for none. */
export default function ProductWarning({ messageKey, examples }) {
  const { t } = useTranslation();
  if (examples.length === 0) return null;
  const message = t(messageKey, { count: examples.length, name: examples[0].product.name });
  return <Banner icon="warning-outline" message={message} />;
}
