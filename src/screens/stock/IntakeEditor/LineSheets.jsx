import { useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "../../../components/atoms/IconButton/IconButton";
import { useRecord } from "../../../hooks/useRegister";
import FormSheet from "../../shared/FormSheet";
import ProductPickerSheet from "../parts/ProductPickerSheet";
import { useUnitCosts } from "../parts/useUnitCosts";
import { describeVariant } from "../parts/variantText";
import LineActions from "./LineActions";
import LineFields from "./LineFields";
import NewProductSheet from "./NewProductSheet";
import { useIntakeLineForm } from "./useIntakeLineForm";

/** Shows the sheet that `editor`, from `useIntakeLines`, has open. */
export default function LineSheets({ editor }) {
  const { t } = useTranslation();
  const { type, line } = editor.sheet;
  const product = useRecord("products", line.productId);
  const [typedName, setTypedName] = useState("");
  const subtitle = line.noteName && t("intakes.readAs", { name: line.noteName });

  function handleCreate(query) {
    setTypedName(query);
    editor.openSheet("create", line);
  }

  if (type === "create") {
    return (
      <NewProductSheet
        line={line}
        name={line.noteName || typedName}
        onCreate={(newProduct) => editor.matchLine(line, newProduct, { isNewProduct: true })}
        onClose={editor.closeSheet}
      />
    );
  }
  if (type === "edit" && product)
    return <FiguresSheet line={line} product={product} subtitle={subtitle} editor={editor} />;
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
  return (
    <FormSheet
      form={form}
      title={describeVariant(product, line.variantId)}
      subtitle={subtitle}
      submitLabel={t("common.save")}
      onClose={editor.closeSheet}
    >
      <LineFields form={form} line={line} product={product} previousCost={previousCost} />
      <LineActions line={line} editor={editor} />
    </FormSheet>
  );
}
