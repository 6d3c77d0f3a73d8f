import { Platform } from "react-native";

import { createStyles } from "../../src/theme";

export const useStyles = createStyles(({ colors, radius, shadows }) => ({
  tab: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: 14,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
    backgroundColor: colors.text,
  },
  grip: { width: 2, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
  printout: {
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    fontSize: 12,
    lineHeight: 16,
  },
  panel: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: 330,
    backgroundColor: colors.screen,
    ...shadows.raised,
  },
}));
