import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useServices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOpenTab } from "../../../hooks/useOpenTab";
import Screen from "../../shared/Screen";
import GeneratedContent from "../GeneratedContent";
import { useGeneratedResult } from "../useGeneratedResult";
import PlanCard from "./PlanCard";

export default function PlannerScreen() {
  const { t, i18n } = useTranslation();
  const { ai } = useServices();
  const { formatNumber } = useFormatters();
  const openTab = useOpenTab();
  const query = useGeneratedResult(["promotionPlans", i18n.language], () => ai.plan(i18n.language));

  function renderPlans({ plans, hasHistory, saleCount, historyDays }) {
    if (plans.length === 0) {
      return (
        <EmptyState
          icon="sparkles-outline"
          title={t("planner.emptyTitle")}
          message={t("planner.emptyMessage")}
          action={{ label: t("planner.emptyAction"), onPress: () => openTab("Products") }}
        />
      );
    }
    const basis = t(hasHistory ? "planner.basis" : "planner.littleHistory", {
      total: formatNumber(saleCount),
      weekCount: historyDays / 7,
    });
    return (
      <ScrollBody>
        <Banner tone="info" icon="sparkles" message={basis} />
        {plans.map((plan) => (
          <PlanCard key={plan.promotion.id} plan={plan} />
        ))}
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <GeneratedContent query={query} progressMessage={t("planner.generating")}>
        {renderPlans}
      </GeneratedContent>
    </Screen>
  );
}
