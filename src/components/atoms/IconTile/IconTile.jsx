import { useTheme } from "../../../theme";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import Stack from "../Stack/Stack";

/** A tinted square, or circle, that holds an `icon` or a short `text`. */
export default function IconTile({ icon, text, tone = "brand", size = 42, isRound = false }) {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.28),
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <Stack align="center" justify="center" style={style} aria-hidden>
      {icon ? (
        <Icon name={icon} size={size / 2} color={tone} />
      ) : (
        <AppText variant={size > 50 ? "title" : "strong"} color={tone} maxFontSizeMultiplier={1}>
          {text}
        </AppText>
      )}
    </Stack>
  );
}
