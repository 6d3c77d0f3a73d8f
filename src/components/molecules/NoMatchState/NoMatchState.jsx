import { useTranslation } from "react-i18next";

import EmptyState from "../EmptyState/EmptyState";

/** The state of a list whose search or filter leaves nothing. */
export default function NoMatchState(props) {
  const { t } = useTranslation();
  const text = { title: t("common.noMatchTitle"), message: t("common.noMatchMessage") };
  return <EmptyState icon="search-outline" {...text} {...props} />;
}
