import { useTranslation } from "react-i18next";

import AppText from "../../components/atoms/AppText/AppText";
import Card from "../../components/atoms/Card/Card";
import Touchable from "../../components/atoms/Touchable/Touchable";
import ListRow from "../../components/molecules/ListRow/ListRow";
import Sheet from "../../components/molecules/Sheet/Sheet";
import {
  getCountedStock,
  getUnitPrice,
  getVariantLabel,
  listActiveVariants,
} from "../../domain/products";
import { listOptions } from "../../domain/variantMatrix";
import { useFormatters } from "../../hooks/useFormatters";
import { useSyncData } from "../../hooks/useRegister";
import VariantGrid from "../products/VariantGrid/VariantGrid";
import StockPill from "./StockPill";
import { useStyles } from "./styles";

const MIN_CELL_WIDTH = 72;

/** Lists the variants, or lays them out as a grid if they differ in both size and colour. */
export default function VariantSheet({ product, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const variants = listActiveVariants(product);
  const isGrid = ["size", "color"].every(
    (attribute) => listOptions(variants, attribute).length > 1,
  );

  const renderCell = (variant) => (
    <VariantButton key={variant.id} product={product} variant={variant} onSelect={onSelect} />
  );
  const renderRow = (variant) => (
    <ListRow
      key={variant.id}
      title={getVariantLabel(variant) || product.name}
      subtitle={formatMoney(getUnitPrice(product, variant))}
      badge={<StockPill product={product} variant={variant} />}
      onPress={() => onSelect(variant)}
    />
  );

  return (
    <Sheet title={product.name} subtitle={t("checkout.chooseVariant")} onClose={onClose}>
      {isGrid ? (
        <VariantGrid variants={variants} minCellWidth={MIN_CELL_WIDTH} renderVariant={renderCell} />
      ) : (
        <Card isList>{variants.map(renderRow)}</Card>
      )}
    </Sheet>
  );
}

function VariantButton({ product, variant, onSelect }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const styles = useStyles();
  const qty = useSyncData((data) => getCountedStock([variant], data.records.stockLevels));
  const priceText = formatMoney(getUnitPrice(product, variant));
  const stockText = qty === null ? "–" : t("checkout.stockLeft", { qty: formatNumber(qty) });
  return (
    <Touchable
      aria-label={[getVariantLabel(variant), priceText, stockText].join(", ")}
      style={styles.variantButton}
      onPress={() => onSelect(variant)}
    >
      <AppText isNumeric variant="label" align="center">
        {priceText}
      </AppText>
      <AppText
        variant="caption"
        color={qty !== null && qty <= 0 ? "error" : "secondary"}
        align="center"
      >
        {stockText}
      </AppText>
    </Touchable>
  );
}
