import FieldFrame from "../../../components/atoms/FieldFrame/FieldFrame";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { useStyles } from "./styles";

/** Picks one of `options`, each `{value, label, icon, tone}`, shown as icon tiles. */
export default function TilePicker({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <Row isWrapping gap="none" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            style={[styles.tile, option.value === value && styles.selectedTile]}
            onPress={() => onChange(option.value)}
          >
            <IconTile icon={option.icon} tone={option.tone} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}
