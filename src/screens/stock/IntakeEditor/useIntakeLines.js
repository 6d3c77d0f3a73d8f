import { useState } from "react";

import {
  assignProduct,
  createIntakeLine,
  findLineProblem,
  mergeIntakeLine,
  putIntakeLine,
} from "../../../domain/stock/intakeLines";
import { useCollection } from "../../../hooks/useRegister";
import { useLineRemoval } from "../parts/useLineRemoval";

/** The edits to an intake draft's lines, and the sheet, `{type, line}`, that is open for one. */
export function useIntakeLines(changeDraft) {
  const products = useCollection("products");
  const removeLine = useLineRemoval(changeDraft);
  const [sheet, setSheet] = useState(null);
  const openSheet = (type, line) => setSheet({ type, line });
  const closeSheet = () => setSheet(null);

  function saveLine(line, product) {
    changeDraft(({ lines }) => ({ lines: putIntakeLine(lines, line, product) }));
    closeSheet();
  }

  /** A line from a note has its figures already; any other opens for them. */
  function matchLine(line, product, options) {
    const matchedLine = assignProduct(line, product, options);
    if (line.noteName) saveLine(matchedLine, product);
    if (!line.noteName || findLineProblem(matchedLine, product)) openSheet("edit", matchedLine);
  }

  function addScannedProduct({ product, variant, unit, qty }) {
    const isWeightMissing = product.weighed && !unit && !qty;
    const newLine = createIntakeLine({ qty: isWeightMissing ? null : (qty ?? 1) });
    const line = assignProduct(newLine, product, { variantId: variant?.id, factor: unit?.factor });
    if (findLineProblem(line, product)) openSheet("edit", line);
    else changeDraft(({ lines }) => ({ lines: mergeIntakeLine(lines, line) }));
  }

  function deleteLine(line) {
    closeSheet();
    removeLine(line, products.get(line.productId)?.name ?? line.noteName);
  }

  return {
    sheet,
    openSheet,
    closeSheet,
    saveLine,
    matchLine,
    addScannedProduct,
    deleteLine,
    openLine: (line) => openSheet(products.has(line.productId) ? "edit" : "match", line),
    startLine: () => openSheet("match", createIntakeLine()),
  };
}
