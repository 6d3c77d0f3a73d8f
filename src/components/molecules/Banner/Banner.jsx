import { useBackgroundStyles } from "../../../theme";
import AppText from "../../atoms/AppText/AppText";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Touchable from "../../atoms/Touchable/Touchable";
import { useStyles } from "./styles";

/** A tinted notice. `action` is `{label, onPress}`; `isFullWidth` drops the rounded corners. */
export default function Banner({ message, icon, tone = "warning", action, isFullWidth = false }) {
  const backgrounds = useBackgroundStyles();
  const styles = useStyles();
  const shape = isFullWidth ? styles.fullWidth : styles.rounded;
  return (
    <Row style={[shape, backgrounds[`${tone}Tint`]]}>
      {icon && <Icon name={icon} size={18} color={tone} />}
      <AppText isFlexible variant="label" color={tone} role="status" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="strong" color={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}
