import { useTranslation } from "react-i18next";

import SelectField from "../../../components/molecules/SelectField/SelectField";
import { getPromotionStatus } from "../../../domain/promotions";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePromotionClock } from "../../../hooks/usePromotionClock";
import { describeOffer } from "../../../i18n/promotionText";

/** Offers the promotions that have not ended, after the null value named `defaultLabel`. */
export default function PromotionField({ defaultLabel, ...props }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { promotions, now } = usePromotionClock();
  const options = [...promotions.values()]
    .filter((promotion) => Date.parse(promotion.endsAt) > now)
    .map((promotion) => {
      const offer = describeOffer(t, formatters, promotion);
      const status = t(`promotions.statuses.${getPromotionStatus(promotion, now)}`);
      return {
        value: promotion.id,
        label: promotion.name || offer,
        subtitle: promotion.name ? `${offer} · ${status}` : status,
      };
    });
  return (
    <SelectField
      label={t("posters.promotion")}
      options={[{ value: null, label: defaultLabel }, ...options]}
      {...props}
    />
  );
}
