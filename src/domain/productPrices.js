import { Big } from "big.js";

import { AppError } from "./errors";
import { MAX_AMOUNT } from "./limits";
import { calculatePercentage, prorateAmount, roundAmount } from "./money";
import { listActiveVariants } from "./products";
import { listActiveUnits } from "./units";

const PRICE_FORMULAS = {
  raiseByPercent: (price, value) => price + calculatePercentage(price, value),
  lowerByPercent: (price, value) => price - calculatePercentage(price, value),
  raiseByAmount: (price, value, factor) => price + value * factor,
  lowerByAmount: (price, value, factor) => price - value * factor,
  setPrice: (_price, value) => value,
};

export const PRICE_CHANGE_TYPES = Object.keys(PRICE_FORMULAS);

/** Returns the profit on one unit, and its whole percentage of the price without tax. */
export function calculateMargin(price, cost, includedTaxRate) {
  const netPrice = prorateAmount(price, 1, Big(includedTaxRate).plus(1));
  const profit = roundAmount(Big(netPrice).minus(cost));
  return { profit, marginPct: prorateAmount(100, profit, netPrice) };
}

/** `price` buys `factor` main units. A price of 0 is asked for at checkout, so it does not move. */
export function calculateChangedPrice(price, { type, value }, factor = 1) {
  return price === 0 && type !== "setPrice" ? 0 : PRICE_FORMULAS[type](price, value, factor);
}

/**
 * Returns the `product.save` payload that applies `change` to every price of the product.
 * "setPrice" gives all variants one price, and leaves secondary units their own.
 */
export function buildPriceChange(product, change) {
  function changePrice({ id, price, factor }) {
    const newPrice = calculateChangedPrice(price, change, factor);
    if ((price > 0 && newPrice <= 0) || newPrice > MAX_AMOUNT) {
      throw new AppError("price_out_of_range", `price=${newPrice} for productId=${product.id}`, {
        details: { productName: product.name },
      });
    }
    return { id, price: newPrice };
  }

  const hasOwnPrice = ({ price }) => price !== null;
  const variants = listActiveVariants(product).filter(hasOwnPrice);
  if (change.type === "setPrice") {
    return { ...changePrice(product), variants: variants.map(({ id }) => ({ id, price: null })) };
  }
  return {
    ...changePrice(product),
    variants: variants.map(changePrice),
    unitConversions: listActiveUnits(product).filter(hasOwnPrice).map(changePrice),
  };
}
