import { Pressable } from "react-native";

import { useStyles } from "./styles";

/** The base of every control: shows that it is pressed or disabled. `onPress` gets no argument. */
export default function Touchable({
  role = "button",
  isDisabled = false,
  fadesWhenDisabled = true,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const isFaded = isDisabled && fadesWhenDisabled;
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, isFaded && styles.disabled]}
      {...props}
    />
  );
}
