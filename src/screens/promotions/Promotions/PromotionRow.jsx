import { useTranslation } from "react-i18next";

import Pill from "../../../components/atoms/Pill/Pill";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord } from "../../../hooks/useRegister";
import { describeOffer } from "../../../i18n/promotionText";
import { PROMOTION_TYPES } from "../promotionTypes";

const STATUS_TONES = { active: "success", scheduled: "info", draft: "warning", ended: "secondary" };
const DAY_OPTIONS = { month: "short", day: "numeric" };

/** `promotion.status` is the derived status. */
export default function PromotionRow({ promotion, onPress }) {
  const { name, type, status, productIds, startsAt, endsAt, aiGenerated } = promotion;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const firstProduct = useRecord("products", productIds[0]);
  const offer = describeOffer(t, formatters, promotion);
  const count = productIds.length;
  const scope =
    count === 1
      ? firstProduct?.name
      : t(count ? "promotions.productCount" : "promotions.wholeCart", { count });
  // The window excludes `endsAt`, so its last day is that of the moment before.
  const days = [startsAt, Date.parse(endsAt) - 1].map((time) =>
    formatters.formatInstant(time, DAY_OPTIONS),
  );

  return (
    <ListRow
      icon={PROMOTION_TYPES[type].icon}
      tone={PROMOTION_TYPES[type].tone}
      title={name || offer}
      subtitle={`${[name && offer, scope].filter(Boolean).join(" · ")}\n${days.join(" – ")}`}
      badge={
        <Pill
          tone={STATUS_TONES[status]}
          icon={aiGenerated && "sparkles"}
          label={t(`promotions.statuses.${status}`)}
        />
      }
      onPress={onPress}
    />
  );
}
