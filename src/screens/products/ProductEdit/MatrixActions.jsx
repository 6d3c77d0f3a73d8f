import { useState } from "react";
import { useTranslation } from "react-i18next";

import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
import { parseDecimal } from "../../../domain/numberInput";
import { QTY_PLACES } from "../../../domain/quantities";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { reserveBarcodes } from "../../../state/products";
import QuantityGridSheet from "../VariantGrid/QuantityGridSheet";

/** Edits that apply to all the variant `drafts` of `form` at once. */
export default function MatrixActions({ form, drafts }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { formatDecimalInput } = useFormatters();
  const [isStockOpen, setIsStockOpen] = useState(false);
  const draftsWithoutBarcode = drafts.filter(({ barcodes }) => !barcodes.some(Boolean));

  function changeDrafts(changes) {
    const applyChange = (draft) => ({ ...draft, ...changes.find(({ id }) => id === draft.id) });
    form.changeValue("variants", form.getValues("variants").map(applyChange));
  }

  const [generateBarcodes] = useAction(async () => {
    const barcodes = await reserveBarcodes(register, draftsWithoutBarcode.length);
    changeDrafts(
      draftsWithoutBarcode.map(({ id }, index) => ({ id, barcodes: [barcodes[index]] })),
    );
  });

  const saveStock = (changes) =>
    changeDrafts(changes.map(({ id, qty }) => ({ id, stock: formatDecimalInput(qty) })));

  return (
    <Row isWrapping gap="xs">
      <Chip
        icon="cube-outline"
        label={t("products.enterStock")}
        onPress={() => setIsStockOpen(true)}
      />
      {draftsWithoutBarcode.length > 0 && (
        <Chip
          icon="barcode-outline"
          label={t("products.generateBarcodes")}
          onPress={generateBarcodes}
        />
      )}
      {isStockOpen && (
        <QuantityGridSheet
          title={t("products.stock")}
          subtitle={form.getValues("name")}
          submitLabel={t("common.done")}
          variants={drafts}
          weighed={form.getValues("weighed")}
          getQty={({ stock }) => parseDecimal(stock, QTY_PLACES)}
          onSave={saveStock}
          onClose={() => setIsStockOpen(false)}
        />
      )}
    </Row>
  );
}
