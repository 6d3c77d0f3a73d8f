import { useTranslation } from "react-i18next";

import Banner from "../../components/molecules/Banner/Banner";

const MAX_QUOTED_LENGTH = 30;

function shortenText(text) {
  const characters = [...text];
  if (characters.length <= MAX_QUOTED_LENGTH) return text;
  return `${characters.slice(0, MAX_QUOTED_LENGTH).join("")}…`;
}

/** Quotes the `texts` that a poster cannot draw in full. Renders nothing for none. */
export default function MissingCharactersBanner({ texts }) {
  const { t } = useTranslation();
  if (texts.length === 0) return null;
  const quotes = texts.map((text) => `“${shortenText(text)}”`).join(t("posters.quoteSeparator"));
  return <Banner icon="text-outline" message={t("posters.incompleteTexts", { quotes })} />;
}
