import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import Row from "../Row/Row";
import Touchable from "../Touchable/Touchable";
import { useStyles } from "./styles";

/** A radio option when `isSelected` is given, and otherwise a small button. */
export default function Chip({ label, icon, isSelected, ...props }) {
  const styles = useStyles();
  const role = isSelected === undefined ? "button" : "radio";
  return (
    <Touchable role={role} aria-checked={isSelected} style={styles.target} {...props}>
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? "card" : "brand"} />}
        <AppText variant="label" color={isSelected ? "card" : "text"} numberOfLines={1}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}
