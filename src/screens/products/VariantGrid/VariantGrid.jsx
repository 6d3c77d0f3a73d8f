import { View } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Stack from "../../../components/atoms/Stack/Stack";
import { buildMatrixRows } from "../../../domain/variantMatrix";
import { useStyles } from "./styles";

const MIN_COLUMN_COUNT = 3;

/**
 * Lays `variants` out as a row of sizes for each colour. A long row wraps, so nothing is off screen.
 * `renderMissing`, if given, receives the `attrs` of a combination that has no variant.
 */
export default function VariantGrid({ variants, minCellWidth, renderVariant, renderMissing }) {
  const styles = useStyles();
  const rows = buildMatrixRows(variants);
  const width = `${Math.floor(100 / Math.max(rows[0].cells.length, MIN_COLUMN_COUNT))}%`;

  function renderCell(cell) {
    const hasVariants = cell.variants.length > 0;
    return (
      <View key={cell.label} style={[styles.cell, { width, minWidth: minCellWidth }]}>
        {(hasVariants || renderMissing) && (
          <AppText variant="label" color="secondary" align="center" numberOfLines={1}>
            {cell.label}
          </AppText>
        )}
        {hasVariants ? cell.variants.map(renderVariant) : renderMissing?.(cell.attrs)}
      </View>
    );
  }

  return (
    <Stack>
      {rows.map(({ title, cells }) => (
        <Stack key={title} gap="xs">
          {Boolean(title) && <AppText variant="strong">{title}</AppText>}
          <View style={styles.cells}>{cells.map(renderCell)}</View>
        </Stack>
      ))}
    </Stack>
  );
}
