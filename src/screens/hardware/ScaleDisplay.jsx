import { useTranslation } from "react-i18next";

import AppText from "../../components/atoms/AppText/AppText";
import Stack from "../../components/atoms/Stack/Stack";
import { convertKilograms } from "../../domain/weights";
import { useFormatters } from "../../hooks/useFormatters";
import { useLayout } from "../../theme";
import DeviceProblem from "./DeviceProblem";
import StatusPill from "./StatusPill";
import { useStyles } from "./styles";

/** A live scale `reading` in `unit`, with what to do next. `children` go below it. */
export default function ScaleDisplay({ reading, unit = "kg", children }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const styles = useStyles();
  const { formatQuantity } = useFormatters();
  if (reading.error) {
    return <DeviceProblem summary={t("weighing.disconnected")} error={reading.error} />;
  }
  const status = reading.status === "stable" && reading.kg <= 0 ? "empty" : reading.status;

  return (
    <Stack gap="xs" align="center" padding="lg" style={styles.scaleDisplay}>
      <Stack>
        <StatusPill status={status} />
      </Stack>
      <AppText
        isNumeric
        variant={isShort ? "headline" : "display"}
        color={status === "stable" ? "text" : "secondary"}
      >
        {reading.kg === null ? "—" : formatQuantity(convertKilograms(reading.kg, unit), unit)}
      </AppText>
      <AppText variant="caption" color="secondary" align="center">
        {t(`weighing.hints.${status}`)}
      </AppText>
      {children}
    </Stack>
  );
}
