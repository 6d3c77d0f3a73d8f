import { Image } from "expo-image";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Divider from "../../../components/atoms/Divider/Divider";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Banner from "../../../components/molecules/Banner/Banner";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection } from "../../../hooks/useRegister";
import { describeOffer, describeWindow } from "../../../i18n/promotionText";
import CopyText from "../CopyText";
import { useStyles } from "../styles";
import PlanActions from "./PlanActions";
import PlanFact from "./PlanFact";
import { describeEvidence, describeProducts } from "./planText";

export default function PlanCard({ plan }) {
  const { promotion, extraSalesPct } = plan;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const products = useCollection("products");
  const styles = useStyles();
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
            {describeWindow(formatters, promotion)}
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
      <PlanActions plan={plan} />
      <Divider />
      <CopyText text={plan.copy} />
    </Card>
  );
}
