import { ScrollView } from "react-native";

import Chip from "../../atoms/Chip/Chip";
import Row from "../../atoms/Row/Row";
import { useStyles } from "./styles";

/**
 * A row of `options`, each `{value, label}`, followed by any `children`. It scrolls sideways
 * unless `isWrapping`.
 */
export default function ChipRow({ options = [], value, isWrapping = false, onChange, children }) {
  const styles = useStyles();
  const chips = (
    <>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </>
  );

  if (isWrapping) {
    return (
      <Row isWrapping style={styles.wrapped}>
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}
