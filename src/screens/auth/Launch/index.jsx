import { LinearGradient } from "expo-linear-gradient";

import Logo from "../../../components/atoms/Logo/Logo";
import { useTheme } from "../../../theme";
import { useStyles } from "../styles";

/** Continues the splash screen while the local copy loads. */
export default function LaunchScreen() {
  const { gradient } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient {...gradient} style={[styles.background, styles.centered]}>
      <Logo size={128} />
    </LinearGradient>
  );
}
