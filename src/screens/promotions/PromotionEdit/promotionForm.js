import { array, boolean, lazy, object, string } from "yup";

import { createAmountField, createDecimalField, createTextField } from "../../../domain/formFields";
import { getStoreClockTime, getStoreDay } from "../../../domain/storeTime";
import { listParamNames } from "../promotionTypes";
import { convertToInstants, hasHoursAcrossDays } from "./promotionWindow";

const MAX_PRODUCTS = 5000;
const DEFAULT_PARAMS = {
  discountPct: 20,
  unitInterval: 2,
  buyQty: 2,
  freeQty: 1,
  minQty: 3,
  bundleQty: 3,
};

export const MONEY_PARAMS = ["specialPrice", "bundlePrice", "thresholdAmount", "discountAmount"];

/** Returns the schema of the parameters that the form `values` currently use. */
export function createParamsSchema(values, currencyDecimals) {
  const amountField = createAmountField(currencyDecimals, { isPositive: true });
  const fields = {
    ...Object.fromEntries(MONEY_PARAMS.map((name) => [name, amountField])),
    discountAmount: amountField.test(
      "belowThreshold",
      "promotions.savingTooLarge",
      (amount, { parent }) => !(amount >= parent.thresholdAmount),
    ),
    discountPct: createDecimalField({ maxPlaces: 2, min: 0.01, max: 100 }),
    unitInterval: createDecimalField({ min: 2 }),
    buyQty: createDecimalField({ min: 1 }),
    freeQty: createDecimalField({ min: 1 }),
    minQty: createDecimalField({ min: 2 }),
    bundleQty: createDecimalField({ min: 2 }),
    isRepeatable: boolean(),
  };
  return object(fields).pick(listParamNames(values)).noUnknown();
}

export function createPromotionSchema({ currencyDecimals, timeZone }, now) {
  const localNow = `${getStoreDay(now, timeZone)} ${getStoreClockTime(now, timeZone)}`;
  const choiceField = string().required("validation.choose");
  return lazy((values) =>
    object({
      name: createTextField({ isRequired: false }),
      params: createParamsSchema(values, currencyDecimals),
      productIds: array()
        .min(values.type === "spend_off" ? 0 : 1, "promotions.chooseProducts")
        .max(MAX_PRODUCTS, "promotions.tooManyProducts"),
      startDay: choiceField,
      startTime: choiceField,
      endTime: choiceField,
      endDay: choiceField
        .test(
          "afterStart",
          "validation.endBeforeStart",
          (endDay) => `${endDay} ${values.endTime}` > `${values.startDay} ${values.startTime}`,
        )
        .test(
          "notPast",
          "promotions.alreadyOver",
          (endDay) => `${endDay} ${values.endTime}` >= localNow,
        ),
    }),
  );
}

/** Returns the form's values apart from the window. `promotion` may lack any field. */
export function buildOfferValues(promotion, formatters) {
  const { name = "", type = "timed_discount", params = {}, productIds = [] } = promotion;
  const numberTexts = Object.entries(DEFAULT_PARAMS).map(([key, value]) => [
    key,
    formatters.formatDecimalInput(params[key] ?? value),
  ]);
  const moneyTexts = MONEY_PARAMS.map((key) => [key, formatters.formatMoneyInput(params[key])]);
  return {
    name,
    type,
    mode: "specialPrice" in params || "bundlePrice" in params ? "price" : "percent",
    params: {
      ...Object.fromEntries([...numberTexts, ...moneyTexts]),
      isRepeatable: params.isRepeatable ?? false,
    },
    productIds,
  };
}

export function buildPromotionFields(values, timeZone) {
  const { name, type, params, productIds } = values;
  const isDaily = values.isDaily && hasHoursAcrossDays(values);
  return { name, type, params, productIds, isDaily, ...convertToInstants(values, timeZone) };
}
