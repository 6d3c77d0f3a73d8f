import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";

import { useNotices } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord, useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { useToday } from "../../../hooks/useToday";
import { enqueueOperation, pickChangedFields } from "../../../state/operations";
import { buildOfferValues, buildPromotionFields, createPromotionSchema } from "./promotionForm";
import { convertToWindow, getDuplicateWindow, getPresetWindow } from "./promotionWindow";

/**
 * Edits `promotionId`, or creates a promotion from the offer of `sourceId` or for `productIds`.
 * `submitForm` takes the status to save.
 */
export function usePromotionForm({ promotionId, sourceId, productIds = [] }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { showToast } = useNotices();
  const store = useStoreSettings();
  const formatters = useFormatters();
  const today = useToday();
  const promotion = useRecord("promotions", promotionId);
  const source = useRecord("promotions", sourceId);
  // A deep link gives the ids as one comma-separated string.
  const newOffer = { productIds: String(productIds).split(",").filter(Boolean) };

  function getInitialWindow() {
    if (promotion) return convertToWindow(promotion, store.timeZone);
    if (source) return getDuplicateWindow(convertToWindow(source, store.timeZone), today);
    return getPresetWindow("week", today);
  }

  const form = useAppForm({
    schema: createPromotionSchema(store, register.engine.getTime()),
    defaultValues: {
      ...buildOfferValues(promotion ?? source ?? newOffer, formatters),
      ...getInitialWindow(),
    },
    onSubmit: savePromotion,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function savePromotion(values, status) {
    const fields = { ...buildPromotionFields(values, store.timeZone), status };
    const changes = pickChangedFields(promotion, fields);
    // The server takes `type` and `params` only together.
    if (changes.type || changes.params)
      Object.assign(changes, { type: fields.type, params: fields.params });
    await enqueueOperation(register, "promotion.save", {
      id: promotion?.id ?? generateId(),
      ...changes,
    });
    showToast(t(changes.status === "active" ? "promotions.published" : "common.saved"));
    leaveScreen();
  }

  return { form, promotion };
}
