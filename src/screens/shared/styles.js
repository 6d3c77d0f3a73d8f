import { createStyles } from "../../theme";

export const useStyles = createStyles(({ radius, sizes }) => ({
  syncButton: { minHeight: sizes.touchTarget, justifyContent: "center" },
  thumbnail: { width: 42, height: 42, overflow: "hidden", borderRadius: radius.control },
  photo: { position: "absolute", inset: 0 },
  body: { flex: 1 },
}));
