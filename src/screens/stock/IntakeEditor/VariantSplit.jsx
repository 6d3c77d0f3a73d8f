import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Chip from "../../../components/atoms/Chip/Chip";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import { subtractQuantities } from "../../../domain/quantities";
import { getMainQty, sumAllocations } from "../../../domain/stock/intakeLines";
import { useFormatters } from "../../../hooks/useFormatters";
import QuantityGrid from "../../products/VariantGrid/QuantityGrid";
import NewVariantSheet from "./NewVariantSheet";

/** A line's quantity for each size and colour. `form` is from `useIntakeLineForm`. */
export default function VariantSplit({ form, product }) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatNumber, formatQuantity } = useFormatters();
  const [isAdding, setIsAdding] = useState(false);
  const splitQty = sumAllocations(form.editedLine.allocations);
  const mainQty = getMainQty(form.editedLine);
  const progress = { splitQty: formatNumber(splitQty), qty: formatNumber(mainQty) };

  function allocateRemainder(variantId) {
    const remainingQty = subtractQuantities(mainQty, splitQty);
    if (remainingQty > 0) form.setValue(`split.${variantId}`, formatDecimalInput(remainingQty));
  }

  return (
    <Stack gap="sm">
      <Row>
        <AppText isFlexible variant="label" color="secondary">
          {t("intakes.split")}
        </AppText>
        {form.isQtySummed ? (
          <Pill label={formatQuantity(splitQty, product.mainUnit)} />
        ) : (
          <Pill
            tone={splitQty === mainQty ? "success" : "warning"}
            label={t("intakes.splitProgress", progress)}
          />
        )}
      </Row>
      <QuantityGrid
        form={form}
        name="split"
        variants={form.splitVariants}
        weighed={product.weighed}
      />
      <Row>
        <Chip icon="add" label={t("intakes.newVariant")} onPress={() => setIsAdding(true)} />
      </Row>
      {isAdding && (
        <NewVariantSheet
          product={product}
          size={form.editedLine.noteSize ?? ""}
          onCreate={allocateRemainder}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Stack>
  );
}
