import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { listGuides } from "./guideSearch";

export function useGuides() {
  const { t } = useTranslation();
  return useMemo(() => listGuides(t), [t]);
}
