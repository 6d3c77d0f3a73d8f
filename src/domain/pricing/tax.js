import { Big } from "big.js";

import { allocateAmount, multiplyAmount, prorateAmount, sumAmounts } from "../money";

/** Sets each line's `taxAmount`, rounded once per rate. Added tax also raises `netAmount`. */
export function applyTax(lines, isTaxIncluded) {
  for (const rate of new Set(lines.map((line) => line.taxRate).filter(Boolean))) {
    const taxedLines = lines.filter((line) => line.taxRate === rate);
    const amounts = taxedLines.map((line) => line.netAmount);
    const tax = isTaxIncluded
      ? prorateAmount(sumAmounts(amounts), rate, Big(rate).plus(1))
      : multiplyAmount(sumAmounts(amounts), rate);
    allocateAmount(tax, amounts).forEach((share, index) => {
      taxedLines[index].taxAmount = share;
      if (!isTaxIncluded) taxedLines[index].netAmount += share;
    });
  }
}
