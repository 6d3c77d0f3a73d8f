import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import { suggestCashAmounts } from "../../../domain/tenders";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import { useStyles } from "./styles";

export default function QuickAmounts({ dueAmount, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currencyDecimals } = useStoreSettings();
  const { formatWholeMoney } = useFormatters();
  return (
    <Row isWrapping>
      {[dueAmount, ...suggestCashAmounts(dueAmount, currencyDecimals)].map((amount) => (
        <Button
          key={amount}
          variant="secondary"
          isCompact
          style={styles.quickAmount}
          label={amount === dueAmount ? t("payment.exact") : formatWholeMoney(amount)}
          onPress={() => onSelect(amount)}
        />
      ))}
    </Row>
  );
}
