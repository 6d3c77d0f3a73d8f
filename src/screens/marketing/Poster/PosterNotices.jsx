import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";
import { useIsOnline, useRecord } from "../../../hooks/useRegister";
import MissingCharactersBanner from "../MissingCharactersBanner";

/** What the owner has to know before sharing the `poster` that `request` gave. */
export default function PosterNotices({ poster, request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const promotion = useRecord("promotions", poster.promoId);
  const reviewAction = {
    label: t("common.view"),
    onPress: () => navigation.navigate("PromotionEdit", { promotionId: promotion.id }),
  };

  return (
    <>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("posters.offline")} />}
      {Boolean(request.promotionId) && !poster.promoId && (
        <Banner icon="pricetag-outline" message={t("posters.promotionOmitted")} />
      )}
      {promotion?.status === "draft" && (
        <Banner icon="pricetag-outline" message={t("posters.draft")} action={reviewAction} />
      )}
      <MissingCharactersBanner texts={poster.incompleteTexts} />
    </>
  );
}
