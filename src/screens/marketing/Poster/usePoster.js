import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getPromotionTerms } from "../../../domain/promotions";
import { useServices } from "../../../hooks/useApp";
import { useRecord } from "../../../hooks/useRegister";
import { SCENES } from "../scenes";
import { useGeneratedResult } from "../useGeneratedResult";

/** Holds the poster request, which starts from the route's `params`, and generates its poster. */
export function usePoster(params) {
  const { language } = useTranslation().i18n;
  const { ai } = useServices();
  // A deep link gives every parameter as a string, or none.
  const [request, setRequest] = useState({
    scene: Object.hasOwn(SCENES, params.scene) ? params.scene : "campaign",
    productId: params.productId ?? null,
    promotionId: params.promotionId ?? null,
    variation: Number(params.variation) || 0,
    holiday: null,
    headline: "",
  });
  const promotion = useRecord("promotions", request.promotionId);
  const terms = promotion && getPromotionTerms(promotion);
  const query = useGeneratedResult(["poster", request, terms, language], () =>
    ai.poster({ ...request, language }),
  );
  const changeRequest = (fields) => setRequest((current) => ({ ...current, ...fields }));
  return { request, changeRequest, query };
}
