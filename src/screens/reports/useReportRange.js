import { useState } from "react";

import { getPresetDays } from "../../domain/reports";
import { useToday } from "../../hooks/useToday";

/**
 * Returns `[{preset, days}, setSelection]`. A selection is `{preset}`, which follows the current
 * day, or `{preset: "custom", firstDay, lastDay}`.
 */
export function useReportRange(initialSelection = {}) {
  const today = useToday();
  const [{ preset = "week", firstDay, lastDay }, setSelection] = useState(initialSelection);
  const days = preset === "custom" ? { firstDay, lastDay } : getPresetDays(preset, today);
  return [{ preset, days }, setSelection];
}
