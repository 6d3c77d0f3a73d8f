import AppText from "../../atoms/AppText/AppText";
import Row from "../../atoms/Row/Row";
import { useStyles } from "./styles";

/** A label and its figure. `variant` and `color` are those of AppText. */
export default function SummaryRow({ label, value, variant = "body", color }) {
  const styles = useStyles();
  const isTotal = variant === "strong" || variant === "heading";
  return (
    <Row align="flex-start">
      <AppText isFlexible variant={variant} color={color ?? (isTotal ? "text" : "secondary")}>
        {label}
      </AppText>
      <AppText isNumeric variant={variant} color={color} align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}
