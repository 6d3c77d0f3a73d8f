import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { shiftDay } from "../domain/storeTime";
import { useFormatters } from "./useFormatters";
import { useToday } from "./useToday";

const DAY_OPTIONS = { weekday: "short", year: "numeric", month: "short", day: "numeric" };

/** Returns `getDayLabel(day)`, which gives "Today", "Yesterday" or the date. */
export function useDayLabel() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  return useCallback(
    (day) => {
      if (day === today) return t("common.today");
      return day === shiftDay(today, -1) ? t("common.yesterday") : formatDay(day, DAY_OPTIONS);
    },
    [t, formatDay, today],
  );
}
