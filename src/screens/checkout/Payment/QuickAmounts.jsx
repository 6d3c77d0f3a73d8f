import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import { suggestCashAmounts } from "../../../domain/tenders";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";

export default function QuickAmounts({ dueAmount, onSelect }) {
  const { t } = useTranslation();
  const { currencyDecimals } = useStoreSettings();
  const { formatWholeMoney } = useFormatters();
  return (
    <Row>
      {[dueAmount, ...suggestCashAmounts(dueAmount, currencyDecimals)].map((amount) => (
        <Button
          key={amount}
          variant="secondary"
          isCompact
          isFlexible
          label={amount === dueAmount ? t("payment.exact") : formatWholeMoney(amount)}
          onPress={() => onSelect(amount)}
        />
      ))}
    </Row>
  );
}
