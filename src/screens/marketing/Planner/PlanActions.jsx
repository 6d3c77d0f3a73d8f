import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Banner from "../../../components/molecules/Banner/Banner";
import { useAction } from "../../../hooks/useAction";
import { useRecord, useRegister } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";

/** Accepts the plan as a draft, and then leads to the promotion and its poster. */
export default function PlanActions({ plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const register = useRegister();
  const promotionId = plan.promotion.id;
  const savedPromotion = useRecord("promotions", promotionId);
  const [handleAccept, isAccepting] = useAction(() =>
    enqueueOperation(register, "promotion.save", plan.promotion),
  );

  if (!savedPromotion) {
    return <Button label={t("planner.accept")} isBusy={isAccepting} onPress={handleAccept} />;
  }
  const isDraft = savedPromotion.status === "draft";
  const posterParams = { scene: "campaign", promotionId, variation: plan.posterVariation };
  return (
    <>
      <Banner
        tone="success"
        icon="checkmark-circle"
        message={t(isDraft ? "planner.accepted" : "planner.published")}
      />
      <Row>
        <Button
          isCompact
          isFlexible={!isDraft}
          variant={isDraft ? "secondary" : "primary"}
          label={t(isDraft ? "routes.Poster" : "planner.openPoster")}
          onPress={() => navigation.navigate("Poster", posterParams)}
        />
        {isDraft && (
          <Button
            isCompact
            isFlexible
            label={t("planner.review")}
            onPress={() => navigation.navigate("PromotionEdit", { promotionId })}
          />
        )}
      </Row>
    </>
  );
}
