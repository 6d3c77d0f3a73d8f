import { View } from "react-native";

import { useTheme } from "../../../theme";
import FieldFrame from "../../atoms/FieldFrame/FieldFrame";
import { useFieldStyles } from "../../atoms/FieldFrame/styles";

/** The browser's own date or time input, with the props of the native DateField. */
export default function DateField({ label, mode = "date", value, onChange, ...frameProps }) {
  const { isDark } = useTheme();
  const styles = useFieldStyles();
  const colorScheme = isDark ? "dark" : "light";
  return (
    <FieldFrame label={label} {...frameProps}>
      <View style={[styles.box, frameProps.error && styles.error]}>
        <input
          type={mode}
          aria-label={label}
          max={mode === "date" ? "2199-12-31" : undefined}
          value={value ?? ""}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...styles.input, border: 0, background: "none", colorScheme }}
        />
      </View>
    </FieldFrame>
  );
}
