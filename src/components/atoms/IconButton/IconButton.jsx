import { useBackgroundStyles } from "../../../theme";
import { VARIANT_COLORS } from "../Button/styles";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import { useStyles } from "./styles";

/** A square Button without text. `label` is its accessible name. */
export default function IconButton({ icon, label, variant = "plain", color, size = 22, ...props }) {
  const backgrounds = useBackgroundStyles();
  const styles = useStyles();
  const { background, foreground } = VARIANT_COLORS[variant];
  const style = [styles.button, backgrounds[background]];
  return (
    <Touchable aria-label={label} style={style} {...props}>
      <Icon name={icon} size={size} color={color ?? foreground} />
    </Touchable>
  );
}
