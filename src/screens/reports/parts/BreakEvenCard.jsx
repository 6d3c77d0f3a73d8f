import { useTranslation } from "react-i18next";

import Touchable from "../../../components/atoms/Touchable/Touchable";
import { useFormatters } from "../../../hooks/useFormatters";
import GoalCard from "./GoalCard";

export default function BreakEvenCard({ breakEven, onPress, children }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { status, ratePct, fixedCost, grossProfit } = breakEven;
  const hasFixedCost = status !== "no_fixed_cost";
  const card = (
    <GoalCard
      title={t("reports.breakEven.title")}
      value={formatPercent(ratePct)}
      progress={ratePct / 100}
      caption={t([`reports.breakEven.${status}`, "reports.breakEven.remaining"], {
        amount: formatMoney(Math.abs(fixedCost - grossProfit)),
      })}
      setUpLabel={!hasFixedCost && t("reports.breakEven.setUp")}
    >
      {children}
    </GoalCard>
  );
  return onPress && hasFixedCost ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}
