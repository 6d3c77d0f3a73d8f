import { ActivityIndicator } from "react-native";

import AppText from "../../components/atoms/AppText/AppText";
import Stack from "../../components/atoms/Stack/Stack";
import { useTheme } from "../../theme";

export default function GeneratingState({ message }) {
  const { colors } = useTheme();
  return (
    <Stack isFlexible align="center" justify="center" padding="xl" aria-live="polite">
      <ActivityIndicator size="large" color={colors.brand} aria-hidden />
      <AppText color="secondary" align="center">
        {message}
      </AppText>
    </Stack>
  );
}
