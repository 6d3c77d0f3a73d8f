import AppText from "../../../../components/atoms/AppText/AppText";
import Icon from "../../../../components/atoms/Icon/Icon";
import Touchable from "../../../../components/atoms/Touchable/Touchable";
import { useStyles } from "./styles";

export default function BubbleLink({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.link} onPress={onPress}>
      <Icon name={icon} size={20} color="brand" />
      <AppText variant="strong" color="brand" style={styles.linkLabel}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} color="brand" />
    </Touchable>
  );
}
