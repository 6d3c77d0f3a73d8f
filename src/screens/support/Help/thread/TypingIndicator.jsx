import { useTranslation } from "react-i18next";

import AppText from "../../../../components/atoms/AppText/AppText";
import IconTile from "../../../../components/atoms/IconTile/IconTile";
import Row from "../../../../components/atoms/Row/Row";
import { useChatStatus } from "../../../../hooks/useSupport";
import { useStyles } from "./styles";

export default function TypingIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAgentTyping = useChatStatus((status) => status.isAgentTyping);
  if (!isAgentTyping) return null;
  return (
    <Row style={styles.row}>
      <IconTile isRound icon="ellipsis-horizontal" size={32} />
      <AppText variant="caption" color="secondary" aria-live="polite">
        {t("support.typing")}
      </AppText>
    </Row>
  );
}
