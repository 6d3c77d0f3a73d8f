import { useState } from "react";
import { TextInput, View } from "react-native";

import { useTheme } from "../../../theme";
import AppText from "../AppText/AppText";
import FieldFrame from "../FieldFrame/FieldFrame";
import { useFieldStyles } from "../FieldFrame/styles";
import Icon from "../Icon/Icon";

/**
 * A labelled TextInput; further props, `ref` included, go to the input.
 * @param {object} props
 * @param {string} [props.prefix] Text before the value, such as a currency symbol.
 * @param {string} [props.suffix] Text after the value, such as a unit.
 * @param {import("react").ReactNode} [props.trailing] A control inside the box.
 * @param {"warning"} [props.tone] Highlights a value that the user should check.
 */
export default function TextField({
  label,
  error,
  hint,
  icon,
  prefix,
  suffix,
  trailing,
  tone,
  isFlexible,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const stateStyles = [styles[tone], isFocused && styles.brand, error && styles.error];

  return (
    <FieldFrame label={label} error={error} hint={hint} isFlexible={isFlexible}>
      <View style={[styles.box, trailing && styles.withTrailing, stateStyles]}>
        {icon && <Icon name={icon} size={20} color="secondary" />}
        {Boolean(prefix) && <AppText color="secondary">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? "dark" : "light"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {Boolean(suffix) && <AppText color="secondary">{suffix}</AppText>}
        {trailing}
      </View>
    </FieldFrame>
  );
}
