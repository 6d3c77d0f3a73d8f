import { useBackgroundStyles } from "../../../theme";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import Row from "../Row/Row";
import { useStyles } from "./styles";

/** A status label. `tone` is one of the theme's TONES, or "secondary". */
export default function Pill({ label, icon, tone = "brand" }) {
  const backgrounds = useBackgroundStyles();
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.pill, backgrounds[`${tone}Tint`]]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="micro" color={tone} numberOfLines={2}>
        {label}
      </AppText>
    </Row>
  );
}
