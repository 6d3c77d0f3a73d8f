import { memo } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../../components/atoms/AppText/AppText";
import Pill from "../../../../components/atoms/Pill/Pill";
import Row from "../../../../components/atoms/Row/Row";
import Stack from "../../../../components/atoms/Stack/Stack";
import DeliveryMark from "./DeliveryMark";
import OwnBubble from "./OwnBubble";
import ReplyBubble from "./ReplyBubble";
import { useStyles } from "./styles";

function MessageRow({ message, mark, markedAt, error }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (message.kind === "resolution") {
    return (
      <Stack gap="xs" style={styles.event}>
        <Row justify="center">
          <Pill tone="success" icon="checkmark-circle" label={t("support.resolved")} />
        </Row>
        <AppText variant="caption" color="secondary" align="center">
          {t("support.resolvedHint")}
        </AppText>
      </Stack>
    );
  }
  if (message.kind === "reply") {
    return (
      <Stack align="flex-start" style={styles.row}>
        <ReplyBubble message={message} />
      </Stack>
    );
  }
  return (
    <Stack gap="xs" align="flex-end" style={styles.row}>
      <OwnBubble message={message} />
      {mark && <DeliveryMark messageId={message.id} mark={mark} time={markedAt} error={error} />}
    </Stack>
  );
}

export default memo(MessageRow);
