import { useTranslation } from "react-i18next";

import AppText from "../../atoms/AppText/AppText";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import { useStyles } from "./styles";

/** Changes the whole number `value` by one. `name` says what is counted, for screen readers. */
export default function Stepper({ name, value, min = 0, max = Infinity, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="remove"
        size={18}
        label={t("common.decrease", { name })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="strong" align="center" isNumeric style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        size={18}
        label={t("common.increase", { name })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
