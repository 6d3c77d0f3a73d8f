import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import FieldFrame from "../../../components/atoms/FieldFrame/FieldFrame";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { getVariantLabel } from "../../../domain/products";
import { createVariantDraft, listOptions } from "../../../domain/variantMatrix";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStyles } from "./styles";

/** Sizes by colours. `onOpen` receives a cell's draft, which is new for an empty cell. */
export default function VariantMatrix({ form: { control }, drafts, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const productPrice = useWatch({ control, name: "price" });
  const errors = useFormState({ control }).errors.variants;
  const colors = listOptions(drafts, "color");

  function renderCells(size, color) {
    const matches = drafts.filter(
      ({ attrs }) => (attrs.size ?? "") === size && (attrs.color ?? "") === color,
    );
    if (matches.length === 0) return <EmptyCell attrs={{ size, color }} onOpen={onOpen} />;
    return matches.map((draft) => (
      <VariantCell
        key={draft.id}
        draft={draft}
        productPrice={productPrice}
        isInvalid={Boolean(errors?.[drafts.indexOf(draft)])}
        onOpen={onOpen}
      />
    ));
  }

  return (
    <FieldFrame error={errors && t("products.invalidVariants")} hint={t("products.matrixHint")}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.matrix}
      >
        <Row>
          <View style={styles.rowHeading} />
          {colors.map((color) => (
            <AppText
              key={color}
              variant="label"
              align="center"
              numberOfLines={2}
              style={styles.column}
            >
              {color}
            </AppText>
          ))}
        </Row>
        {listOptions(drafts, "size").map((size) => (
          <Row key={size}>
            <AppText variant="label" numberOfLines={3} style={styles.rowHeading}>
              {size}
            </AppText>
            {colors.map((color) => (
              <Stack key={color} gap="xs" style={styles.column}>
                {renderCells(size, color)}
              </Stack>
            ))}
          </Row>
        ))}
      </ScrollView>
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
      <AppText variant="strong" isNumeric>
        {draft.stock || "–"}
      </AppText>
      <Row gap="xxs">
        {draft.barcodes.some(Boolean) && (
          <Icon name="barcode-outline" size={14} color="secondary" />
        )}
        <AppText variant="caption" color={draft.price ? "brand" : "secondary"} numberOfLines={1}>
          {formatMoney(parseMoneyInput(draft.price || productPrice) ?? 0)}
        </AppText>
      </Row>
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
