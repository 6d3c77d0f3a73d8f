import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import CardList from "../../../components/molecules/CardList/CardList";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import NoMatchState from "../../../components/molecules/NoMatchState/NoMatchState";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { getPromotionStatus } from "../../../domain/promotions";
import { usePromotionClock } from "../../../hooks/usePromotionClock";
import Screen from "../../shared/Screen";
import PromotionActionSheet from "./PromotionActionSheet";
import PromotionRow from "./PromotionRow";

const STATUSES = ["active", "scheduled", "draft", "ended"];

export default function PromotionsScreen({ navigation }) {
  const { t } = useTranslation();
  const { promotions, now } = usePromotionClock();
  const [filter, setFilter] = useState("all");
  const [openedId, setOpenedId] = useState(null);

  const items = [...promotions.values()]
    .map((promotion) => ({ ...promotion, status: getPromotionStatus(promotion, now) }))
    .sort(
      (a, b) =>
        STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
        b.startsAt.localeCompare(a.startsAt),
    );
  const listByStatus = (status) =>
    items.filter((item) => status === "all" || item.status === status);
  const options = [
    { value: "all", label: t("common.all") },
    ...STATUSES.map((value) => ({
      value,
      label: `${t(`promotions.statuses.${value}`)} ${listByStatus(value).length}`,
    })),
  ];
  const matches = listByStatus(filter);
  const openedPromotion = items.find((item) => item.id === openedId);

  const footer = (
    <Row>
      <Button
        variant="secondary"
        icon="sparkles-outline"
        label={t("promotions.aiPlan")}
        onPress={() => navigation.navigate("Planner")}
      />
      <Button
        isFlexible
        icon="add"
        label={t("promotions.new")}
        onPress={() => navigation.navigate("PromotionEdit")}
      />
    </Row>
  );

  if (items.length === 0) {
    return (
      <Screen footer={footer}>
        <EmptyState
          icon="pricetags-outline"
          title={t("promotions.emptyTitle")}
          message={t("promotions.emptyMessage")}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={footer}>
      <Toolbar>
        <ChipRow options={options} value={filter} onChange={setFilter} />
      </Toolbar>
      {matches.length > 0 ? (
        <CardList
          items={matches}
          renderRow={(promotion) => (
            <PromotionRow promotion={promotion} onPress={() => setOpenedId(promotion.id)} />
          )}
        />
      ) : (
        <NoMatchState message={t("promotions.noneWithStatus")} />
      )}
      {openedPromotion && (
        <PromotionActionSheet promotion={openedPromotion} onClose={() => setOpenedId(null)} />
      )}
    </Screen>
  );
}
