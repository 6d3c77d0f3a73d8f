import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import PickerField from "../../../components/atoms/PickerField/PickerField";
import { useIsOnline, useRecord } from "../../../hooks/useRegister";
import { SCENES } from "../scenes";
import HeadlineSheet from "./HeadlineSheet";
import HolidayField from "./HolidayField";
import ProductSheet from "./ProductSheet";
import PromotionField from "./PromotionField";

/** `onChange` receives the fields of `request` that changed. */
export default function PosterFields({ request, headline, onChange }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const product = useRecord("products", request.productId);
  const [openedSheet, setOpenedSheet] = useState(null);
  const closeSheet = () => setOpenedSheet(null);

  return (
    <Card>
      {request.scene === "holiday" && (
        <HolidayField
          value={request.holiday}
          isDisabled={isOffline}
          onChange={(holiday) => onChange({ holiday })}
        />
      )}
      <PickerField
        icon="create-outline"
        label={t("posters.headline")}
        text={headline}
        placeholder={t("posters.automatic")}
        isDisabled={isOffline}
        onPress={() => setOpenedSheet("headline")}
      />
      {SCENES[request.scene].hasProduct && (
        <PickerField
          label={t("posters.product")}
          text={product?.name ?? t("posters.automatic")}
          isDisabled={isOffline}
          onPress={() => setOpenedSheet("product")}
        />
      )}
      <PromotionField
        value={request.promotionId}
        defaultLabel={t(request.scene === "campaign" ? "posters.automatic" : "posters.noPromotion")}
        isDisabled={isOffline}
        onChange={(promotionId) => onChange({ promotionId })}
      />
      {openedSheet === "headline" && (
        <HeadlineSheet
          headline={headline}
          onChange={(text) => onChange({ headline: text })}
          onClose={closeSheet}
        />
      )}
      {openedSheet === "product" && (
        <ProductSheet onChange={(productId) => onChange({ productId })} onClose={closeSheet} />
      )}
    </Card>
  );
}
