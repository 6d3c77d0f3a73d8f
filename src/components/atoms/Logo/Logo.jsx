import Svg, { Path } from "react-native-svg";

import { useTheme } from "../../../theme";

const BRIGHT_STRIPES =
  "M22 18h9l-7 26a9 9 0 0 1-18 0l10-22a7 7 0 0 1 6-4zM44 18h12l3 26a9 9 0 0 1-18 0z" +
  "M69 18h9a7 7 0 0 1 6 4l10 22a9 9 0 0 1-18 0z";
const PALE_STRIPES = "M31 18h13l-3 26a8.5 9 0 0 1-17 0zM56 18h13l7 26a8.5 9 0 0 1-17 0z";
const SHOPFRONT = "M19 63v13a6 6 0 0 0 6 6h50a6 6 0 0 0 6-6V63";

/** The scalloped awning, for use on the brand gradient. */
export default function Logo({ size }) {
  const color = useTheme().colors.onGradient;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={BRIGHT_STRIPES} fill={color} />
      <Path d={PALE_STRIPES} fill={color} opacity={0.55} />
      <Path d={SHOPFRONT} fill="none" stroke={color} strokeWidth={6} strokeLinecap="round" />
    </Svg>
  );
}
