import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import SwipeToRemove from "../../../components/molecules/SwipeToRemove/SwipeToRemove";
import { listActiveVariants } from "../../../domain/products";
import { addQuantities } from "../../../domain/quantities";
import { putCountLines } from "../../../domain/stock/counts";
import { useNotices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useCollection } from "../../../hooks/useRegister";
import QuantityGridSheet from "../../products/VariantGrid/QuantityGridSheet";
import ProductPickerSheet from "../parts/ProductPickerSheet";
import ReadableColumn from "../parts/ReadableColumn";
import ScanBar from "../parts/ScanBar";
import { useLineRemoval } from "../parts/useLineRemoval";
import { attachProducts } from "../parts/variantText";
import CountQuantitySheet from "./CountQuantitySheet";
import CountReviewSheet from "./CountReviewSheet";
import CountRow from "./CountRow";

export default function CountEditor({ draft, changeDraft, clearDraft }) {
  const { t } = useTranslation();
  const { showToast } = useNotices();
  const stockLevels = useCollection("stockLevels");
  const items = attachProducts(draft.lines, useCollection("products"));
  const removeLine = useLineRemoval(changeDraft);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openQuantity = (product, id) => setSheet({ type: "quantity", product, id });
  const findLine = (lines, id) => lines.find((line) => line.id === id);

  const [handleDiscard] = useConfirmedAction(
    {
      title: t("counts.discardTitle"),
      message: t("counts.discardMessage"),
      confirmLabel: t("counts.discard"),
    },
    clearDraft,
  );

  function saveEntries(entries) {
    changeDraft(({ lines }) => ({ lines: putCountLines(lines, entries, stockLevels) }));
  }

  function countVariant(product, id, getQty) {
    changeDraft(({ lines }) => {
      const qty = getQty(findLine(lines, id)?.qty ?? 0);
      return { lines: putCountLines(lines, [{ id, productId: product.id, qty }], stockLevels) };
    });
    closeSheet();
  }

  function openProduct(product) {
    const variants = listActiveVariants(product);
    if (variants.length === 1) openQuantity(product, variants[0].id);
    else setSheet({ type: "grid", product });
  }

  function handleScan({ product, variant, unit, qty }) {
    const variants = variant ? [variant] : listActiveVariants(product);
    const scannedQty = qty ?? unit?.factor ?? (product.weighed ? null : 1);
    if (variants.length !== 1) openProduct(product);
    else if (scannedQty === null) openQuantity(product, variants[0].id);
    else
      countVariant(product, variants[0].id, (countedQty) => addQuantities(countedQty, scannedQty));
  }

  function handleRemove({ id, product }) {
    closeSheet();
    removeLine(findLine(draft.lines, id), product.name);
  }

  const renderRow = (item) => (
    <SwipeToRemove onRemove={() => handleRemove(item)}>
      <CountRow item={item} onPress={() => openQuantity(item.product, item.id)} />
    </SwipeToRemove>
  );
  return (
    <>
      <ReadableColumn>
        <ScanBar
          onSelect={handleScan}
          onUnknown={(barcode) =>
            showToast(t("counts.unknownBarcode", { barcode }), { tone: "error" })
          }
          onSearch={() => setSheet({ type: "picker" })}
        />
        {items.length === 0 ? (
          <EmptyState
            icon="clipboard-outline"
            title={t("counts.emptyTitle")}
            message={t("counts.emptyMessage")}
          />
        ) : (
          <CardList
            items={items}
            renderRow={renderRow}
            ListFooterComponent={
              <Button
                isCompact
                variant="plain"
                label={t("counts.discard")}
                onPress={handleDiscard}
              />
            }
          />
        )}
      </ReadableColumn>
      <FooterBar>
        <Button
          label={t("counts.review")}
          isDisabled={items.length === 0}
          onPress={() => setSheet({ type: "review" })}
        />
      </FooterBar>
      {sheet?.type === "picker" && (
        <ProductPickerSheet onSelect={openProduct} onClose={closeSheet} />
      )}
      {sheet?.type === "grid" && (
        <QuantityGridSheet
          title={sheet.product.name}
          subtitle={t("counts.gridHint")}
          variants={listActiveVariants(sheet.product)}
          weighed={sheet.product.weighed}
          getQty={({ id }) => findLine(draft.lines, id)?.qty ?? null}
          onSave={(changes) =>
            saveEntries(changes.map((change) => ({ ...change, productId: sheet.product.id })))
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.type === "quantity" && (
        <CountQuantitySheet
          product={sheet.product}
          variantId={sheet.id}
          qty={findLine(draft.lines, sheet.id)?.qty}
          onSave={(qty) => countVariant(sheet.product, sheet.id, () => qty)}
          onRemove={() => handleRemove(sheet)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === "review" && (
        <CountReviewSheet
          items={items}
          onAddEntries={saveEntries}
          onConfirm={clearDraft}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
