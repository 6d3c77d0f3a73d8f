import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import FieldFrame from "../../../components/atoms/FieldFrame/FieldFrame";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { getVariantLabel } from "../../../domain/products";
import { createVariantDraft } from "../../../domain/variantMatrix";
import { useFormatters } from "../../../hooks/useFormatters";
import VariantGrid from "../VariantGrid/VariantGrid";
import { useStyles } from "./styles";

const MIN_CELL_WIDTH = 74;

/** Sizes by colours. `onOpen` receives a cell's draft, which is new for an empty cell. */
export default function VariantMatrix({ form: { control }, drafts, onOpen }) {
  const { t } = useTranslation();
  const productPrice = useWatch({ control, name: "price" });
  const errors = useFormState({ control }).errors.variants;

  return (
    <FieldFrame error={errors && t("products.invalidVariants")} hint={t("products.matrixHint")}>
      <VariantGrid
        variants={drafts}
        minCellWidth={MIN_CELL_WIDTH}
        renderVariant={(draft) => (
          <VariantCell
            key={draft.id}
            draft={draft}
            productPrice={productPrice}
            isInvalid={Boolean(errors?.[drafts.indexOf(draft)])}
            onOpen={onOpen}
          />
        )}
        renderMissing={(attrs) => <EmptyCell attrs={attrs} onOpen={onOpen} />}
      />
    </FieldFrame>
  );
}

function VariantCell({ draft, productPrice, isInvalid, onOpen }) {
  const { t } = useTranslation();
  const { formatMoney, parseMoneyInput } = useFormatters();
  const styles = useStyles();
  const stockLabel = draft.stock ? t("stock.inStock", { qty: draft.stock }) : t("stock.notCounted");
  return (
    <Touchable
      aria-label={`${getVariantLabel(draft)}, ${stockLabel}`}
      style={[styles.cell, isInvalid && styles.invalidCell]}
      onPress={() => onOpen(draft)}
    >
      <Row gap="xs">
        <AppText variant="strong" isNumeric>
          {draft.stock || "–"}
        </AppText>
        {draft.barcodes.some(Boolean) && (
          <Icon name="barcode-outline" size={14} color="secondary" />
        )}
      </Row>
      <AppText variant="caption" color={draft.price ? "brand" : "secondary"} align="center">
        {formatMoney(parseMoneyInput(draft.price || productPrice) ?? 0)}
      </AppText>
    </Touchable>
  );
}

function EmptyCell({ attrs, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t("products.addVariant", { name: getVariantLabel({ attrs }) })}
      style={[styles.cell, styles.emptyCell]}
      onPress={() => onOpen(createVariantDraft(attrs))}
    >
      <Icon name="add" color="secondary" />
    </Touchable>
  );
}
