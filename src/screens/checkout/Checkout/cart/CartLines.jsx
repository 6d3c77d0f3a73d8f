import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import CardList from "../../../../components/molecules/CardList/CardList";
import { useNotices } from "../../../../hooks/useApp";
import { useRegisterAction } from "../../../../hooks/useRegisterAction";
import { removeCartLine, restoreCartLine, updateCartLine } from "../../../../state/cart";
import CartLineRow from "./CartLineRow";
import LineSheet from "./LineSheet";

export default function CartLines({ cart, totals }) {
  const { t } = useTranslation();
  const { showToast } = useNotices();
  const listRef = useRef(null);
  const [editedLineId, setEditedLineId] = useState(null);
  const editedLine = cart.lines.find((line) => line.id === editedLineId);
  const lastLineIndex = cart.lines.findIndex((line) => line.id === cart.lastLineId);
  const pricedLines = new Map(totals.lines.map((line) => [line.id, line]));

  const updateLine = useRegisterAction(updateCartLine);
  const restoreLine = useRegisterAction(restoreCartLine);
  const removeWithUndo = useCallback(
    (register, line) => {
      const removal = removeCartLine(register, line.id);
      const action = { label: t("common.undo"), onPress: () => restoreLine(removal) };
      showToast(t("checkout.lineRemoved", { name: line.name }), { tone: "info", action });
    },
    [restoreLine, showToast, t],
  );
  const removeLine = useRegisterAction(removeWithUndo);

  useEffect(() => {
    const list = listRef.current;
    const layout = list.getLayout(lastLineIndex);
    if (!layout) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const isInView = lastLineIndex >= startIndex && lastLineIndex < endIndex;
    if (endIndex <= 0 || isInView) return;
    // `scrollToIndex` would render and measure the list five times.
    const offset = layout.y - (list.getWindowSize().height - layout.height) / 2;
    list.scrollToOffset({ offset: Math.max(offset, 0), animated: false });
  }, [lastLineIndex]);

  function renderLine(line) {
    const { amount, lineDiscount, promoId, hint } = pricedLines.get(line.id);
    return (
      <CartLineRow
        line={line}
        amount={amount}
        lineDiscount={lineDiscount}
        promoId={promoId}
        hintPromoId={hint?.promoId}
        missingQty={hint?.missingQty}
        isLatest={line.id === cart.lastLineId}
        onEdit={setEditedLineId}
        onUpdate={updateLine}
        onRemove={removeLine}
      />
    );
  }

  return (
    <>
      <CardList ref={listRef} items={cart.lines} renderRow={renderLine} />
      {editedLine && (
        <LineSheet line={editedLine} onRemove={removeLine} onClose={() => setEditedLineId(null)} />
      )}
    </>
  );
}
