import Stack from "../Stack/Stack";
import { useStyles } from "./styles";

/** A horizontal Stack, centred on its cross axis. */
export default function Row({ gap = "sm", align = "center", isWrapping = false, style, ...props }) {
  const styles = useStyles();
  const rowStyle = [styles.row, isWrapping && styles.wrapping, style];
  return <Stack gap={gap} align={align} style={rowStyle} {...props} />;
}
