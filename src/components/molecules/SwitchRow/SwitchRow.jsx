import { Switch } from "react-native";

import { useTheme } from "../../../theme";
import AppText from "../../atoms/AppText/AppText";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";

export default function SwitchRow({ label, hint, value, onChange, isDisabled }) {
  const { colors, sizes, spacing } = useTheme();
  return (
    <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
      <Stack isFlexible gap="none">
        <AppText variant="strong">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="secondary">
            {hint}
          </AppText>
        )}
      </Stack>
      <Switch
        aria-label={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        hitSlop={spacing.md}
        trackColor={{ false: colors.brandMuted, true: colors.brand }}
        thumbColor={colors.paper}
        activeThumbColor={colors.paper}
      />
    </Row>
  );
}
