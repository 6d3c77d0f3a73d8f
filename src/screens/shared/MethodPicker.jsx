import { useTranslation } from "react-i18next";

import AppText from "../../components/atoms/AppText/AppText";
import Icon from "../../components/atoms/Icon/Icon";
import Row from "../../components/atoms/Row/Row";
import Touchable from "../../components/atoms/Touchable/Touchable";
import { needsServer } from "../../domain/tenders";
import { useIsOnline, useSyncData } from "../../hooks/useRegister";
import { METHOD_ICONS } from "./paymentMethods";
import { useStyles } from "./styles";

/** The tenders that this server offers. Those that need the network are disabled offline. */
export default function MethodPicker({ value, hasBalance = false, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasPaymentGateway = useSyncData((data) => data.hasPaymentGateway);
  const methods = ["cash", hasPaymentGateway && "code", "card", hasBalance && "balance"];

  function renderMethod(method) {
    const isSelected = method === value;
    const isUnavailable = !isOnline && needsServer([{ method }]);
    const color = isSelected ? "brand" : "secondary";
    return (
      <Touchable
        key={method}
        role="radio"
        aria-checked={isSelected}
        isDisabled={isUnavailable}
        style={[styles.method, isSelected && styles.selectedMethod]}
        onPress={() => onChange(method)}
      >
        {isUnavailable ? (
          <AppText variant="caption">{t("sync.offline")}</AppText>
        ) : (
          <Icon name={METHOD_ICONS[method]} color={color} />
        )}
        <AppText variant="micro" color={color} align="center">
          {t(`methods.${method}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" align="stretch">
      {methods.filter(Boolean).map(renderMethod)}
    </Row>
  );
}
