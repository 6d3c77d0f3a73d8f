import { StyleSheet } from "react-native";

import { buildStyleVariants, SPACING } from "../../../theme";

const ALIGNMENTS = Object.fromEntries(
  ["flex-start", "center", "flex-end", "stretch", "baseline", "space-between", "space-around"].map(
    (keyword) => [keyword, keyword],
  ),
);

// A style sheet is compiled once, whereas an inline style is processed on every render.
const gapStyles = StyleSheet.create(buildStyleVariants("gap", SPACING));
const paddingStyles = StyleSheet.create(buildStyleVariants("padding", SPACING));
const alignStyles = StyleSheet.create(buildStyleVariants("alignItems", ALIGNMENTS));
const justifyStyles = StyleSheet.create(buildStyleVariants("justifyContent", ALIGNMENTS));
const styles = StyleSheet.create({ flexible: { flex: 1 } });

/** Returns the styles for the layout props of a Stack or a Row. */
export function selectLayoutStyles({ gap, padding, align, justify, isFlexible }) {
  return [
    gapStyles[gap],
    paddingStyles[padding],
    alignStyles[align],
    justifyStyles[justify],
    isFlexible && styles.flexible,
  ];
}
