import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../../theme";
import SummaryRow from "../SummaryRow/SummaryRow";
import { useStyles } from "./styles";

const isRow = (item) => item !== undefined && item.sectionTitle === undefined;
const getItemKey = (item) => item.id;
const getItemType = (item) => (isRow(item) ? "row" : "heading");
const NO_POSITION_ANCHOR = { disabled: true };
// How far beyond the screen rows are mounted. FlashList's default for a browser is twice this.
const DRAW_DISTANCE = 250;

/**
 * A recycling list whose rows form a card. Further props go to FlashList.
 * An item `{id, sectionTitle, sectionValue}` is a heading and starts a new card.
 */
export default function CardList({ items, renderRow, ...props }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);

  function renderItem({ item, index }) {
    if (!isRow(item)) {
      const { sectionTitle, sectionValue } = item;
      return (
        <View style={styles.heading}>
          <SummaryRow variant="label" color="secondary" label={sectionTitle} value={sectionValue} />
        </View>
      );
    }
    const isFirst = !isRow(items[index - 1]);
    const isLast = !isRow(items[index + 1]);
    const style = [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];
    return <View style={style}>{renderRow(item)}</View>;
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
      {...props}
    />
  );
}
