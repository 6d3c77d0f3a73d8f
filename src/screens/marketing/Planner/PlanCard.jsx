import { Image } from "expo-image";
import { shallow } from "zustand/shallow";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Divider from "../../../components/atoms/Divider/Divider";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Banner from "../../../components/molecules/Banner/Banner";
import { getPromotionTerms } from "../../../domain/promotions";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { useCollection, useRecord } from "../../../hooks/useRegister";
import { describeOffer } from "../../../i18n/promotionText";
import { describeWindow } from "../../promotions/windowText";
import CopyText from "../CopyText";
import MissingCharactersBanner from "../MissingCharactersBanner";
import { useStyles } from "../styles";
import PlanActions from "./PlanActions";
import PlanFact from "./PlanFact";
import { describeEvidence, describeProducts } from "./planText";

export default function PlanCard({ plan }) {
  const { promotion, extraSalesPct } = plan;
  const context = useLayoutContext();
  const { t, formatters } = context;
  const products = useCollection("products");
  const styles = useStyles();
  const savedPromotion = useRecord("promotions", promotion.id) ?? promotion;
  const isEdited = Object.entries(getPromotionTerms(savedPromotion)).some(
    ([name, value]) => !shallow(value, promotion[name]),
  );
  const breakEvenText =
    extraSalesPct === null
      ? t("planner.noBreakEven")
      : t("planner.breakEven", { percent: formatters.formatPercent(extraSalesPct) });

  return (
    <Card>
      <Row gap="lg">
        <Image
          source={{ uri: plan.previewUri }}
          accessible
          accessibilityLabel={t("posters.imageLabel", { headline: promotion.name })}
          style={styles.planPoster}
        />
        <Stack isFlexible gap="sm" align="flex-start">
          <Pill label={t(`planner.kinds.${plan.kind}.goal`)} />
          <AppText variant="title" role="heading" aria-level={2}>
            {describeOffer(t, formatters, promotion)}
          </AppText>
          <AppText numberOfLines={6}>{describeProducts(t, products, promotion)}</AppText>
          <AppText variant="label" color="secondary">
            {describeWindow(context, promotion)}
          </AppText>
        </Stack>
      </Row>
      <PlanFact
        icon="bulb-outline"
        tone="warning"
        title={t("planner.why")}
        text={describeEvidence(t, formatters, plan)}
      />
      <PlanFact
        icon="trending-up"
        tone="success"
        title={t("planner.breakEvenTitle")}
        text={breakEvenText}
      />
      {plan.isBelowCost && <Banner icon="warning" message={t("planner.belowCost")} />}
      <MissingCharactersBanner texts={plan.incompleteTexts} />
      <PlanActions plan={plan} />
      <Divider />
      {isEdited ? (
        <Banner tone="info" icon="create-outline" message={t("planner.edited")} />
      ) : (
        <CopyText text={plan.copy} />
      )}
    </Card>
  );
}
