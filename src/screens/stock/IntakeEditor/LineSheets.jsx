import { useState } from "react";
import { useTranslation } from "react-i18next";

import Chip from "../../../components/atoms/Chip/Chip";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import { listActiveVariants } from "../../../domain/products";
import { listAllocations, listStyleLines } from "../../../domain/stock/intakeLines";
import { useRecord } from "../../../hooks/useRegister";
import FormSheet from "../../shared/FormSheet";
import ProductPickerSheet from "../parts/ProductPickerSheet";
import { useUnitCosts } from "../parts/useUnitCosts";
import { describeVariant, getNoteText } from "../parts/variantText";
import LineActions from "./LineActions";
import LineFields from "./LineFields";
import NewProductSheet from "./NewProductSheet";
import { useIntakeLineForm } from "./useIntakeLineForm";

/** Shows the sheet that `editor`, from `useIntakeLines`, has open. */
export default function LineSheets({ editor, lines }) {
  const { t } = useTranslation();
  const { type, line } = editor.sheet;
  const product = useRecord("products", line.productId);
  const [typedName, setTypedName] = useState("");
  const subtitle = line.noteName && t("intakes.readAs", { name: getNoteText(line) });

  function handleCreate(query) {
    setTypedName(query);
    editor.openSheet("create", line);
  }

  if (type === "create") {
    return (
      <NewProductSheet
        line={line}
        name={line.noteName || typedName}
        sizes={listStyleLines(lines, line).map(({ noteSize }) => noteSize)}
        onCreate={(newProduct) => editor.matchLine(line, newProduct, { isNewProduct: true })}
        onClose={editor.closeSheet}
      />
    );
  }
  if (type === "edit" && product)
    return (
      <FiguresSheet
        key={line.variantId}
        line={line}
        product={product}
        subtitle={subtitle}
        editor={editor}
      />
    );
  return (
    <ProductPickerSheet
      subtitle={subtitle}
      onSelect={(selectedProduct) => editor.matchLine(line, selectedProduct)}
      onCreate={handleCreate}
      onClose={editor.closeSheet}
    >
      {Boolean(line.noteName || line.flags.length) && (
        <IconButton
          variant="danger"
          icon="trash-outline"
          label={t("intakes.removeLine")}
          onPress={() => editor.deleteLine(line)}
        />
      )}
    </ProductPickerSheet>
  );
}

function FiguresSheet({ line, product, subtitle, editor }) {
  const { t } = useTranslation();
  const form = useIntakeLineForm(line, product, editor.saveLine);
  const previousCost = useUnitCosts([line]).get(product.id);
  const hasOtherVariants = Boolean(line.variantId) && listActiveVariants(product).length > 1;

  function openSplit() {
    const allocations = listAllocations(form.editedLine);
    editor.openSheet("edit", { ...form.editedLine, variantId: null, allocations });
  }
  return (
    <FormSheet
      form={form}
      title={describeVariant(product, line.variantId)}
      subtitle={subtitle}
      submitLabel={t("common.save")}
      onClose={editor.closeSheet}
    >
      <LineFields form={form} line={line} product={product} previousCost={previousCost} />
      <LineActions line={line} editor={editor}>
        {hasOtherVariants && <Chip label={t("intakes.changeVariant")} onPress={openSplit} />}
      </LineActions>
    </FormSheet>
  );
}
