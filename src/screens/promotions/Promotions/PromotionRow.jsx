import Pill from "../../../components/atoms/Pill/Pill";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { useRecord } from "../../../hooks/useRegister";
import { describeOffer } from "../../../i18n/promotionText";
import { PROMOTION_TYPES } from "../promotionTypes";
import { describeWindow } from "../windowText";

const STATUS_TONES = { active: "success", scheduled: "info", draft: "warning", ended: "secondary" };

/** `promotion.status` is the derived status. */
export default function PromotionRow({ promotion, onPress }) {
  const { name, type, status, productIds, aiGenerated } = promotion;
  const context = useLayoutContext();
  const { t, formatters } = context;
  const firstProduct = useRecord("products", productIds[0]);
  const offer = describeOffer(t, formatters, promotion);
  const count = productIds.length;
  const scope =
    count === 1
      ? firstProduct?.name
      : t(count ? "promotions.productCount" : "promotions.wholeCart", { count });

  return (
    <ListRow
      icon={PROMOTION_TYPES[type].icon}
      tone={PROMOTION_TYPES[type].tone}
      title={name || offer}
      subtitle={`${[name && offer, scope].filter(Boolean).join(" · ")}\n${describeWindow(context, promotion)}`}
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
