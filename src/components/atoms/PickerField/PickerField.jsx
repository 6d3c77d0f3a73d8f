import AppText from "../AppText/AppText";
import FieldFrame from "../FieldFrame/FieldFrame";
import { useFieldStyles } from "../FieldFrame/styles";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";

/** Looks like a TextField that shows `text`, and opens a picker through `onPress`. */
export default function PickerField({
  label,
  text,
  placeholder,
  icon = "chevron-down",
  error,
  hint,
  isFlexible,
  ...props
}) {
  const styles = useFieldStyles();
  return (
    <FieldFrame label={label} error={error} hint={hint} isFlexible={isFlexible}>
      <Touchable
        aria-label={[label, text].filter(Boolean).join(", ")}
        style={[styles.box, error && styles.error]}
        {...props}
      >
        <AppText isFlexible color={text ? "text" : "secondary"} numberOfLines={1}>
          {text || placeholder}
        </AppText>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
}
