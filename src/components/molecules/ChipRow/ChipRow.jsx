import { ScrollView } from "react-native";

import Chip from "../../atoms/Chip/Chip";
import { useStyles } from "./styles";

/** A scrolling row of `options`, each `{value, label}`, followed by any `children`. */
export default function ChipRow({ options = [], value, onChange, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}
