import { useTranslation } from "react-i18next";

import AppText from "../../../../components/atoms/AppText/AppText";
import Chip from "../../../../components/atoms/Chip/Chip";
import Icon from "../../../../components/atoms/Icon/Icon";
import Row from "../../../../components/atoms/Row/Row";
import { useConfirmedAction } from "../../../../hooks/useConfirmedAction";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useRegister } from "../../../../hooks/useRegister";
import { describeError } from "../../../../i18n/errorText";
import { removeFromOutbox, retryMessage } from "../../../../state/support/messages";

const MARK_APPEARANCES = {
  waiting: { icon: "time-outline", color: "secondary" },
  sent: { icon: "checkmark", color: "secondary" },
  read: { icon: "checkmark-done", color: "secondary" },
  failed: { icon: "alert-circle", color: "error" },
};

export default function DeliveryMark({ messageId, mark, time, error }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { icon, color } = MARK_APPEARANCES[mark];
  return (
    <>
      <Row gap="xs">
        <Icon name={icon} size={15} color={color} />
        <AppText variant="caption" color={color}>
          {t(`support.marks.${mark}`, { time: time && formatTime(time) })}
        </AppText>
      </Row>
      {error && <FailureActions messageId={messageId} error={error} />}
    </>
  );
}

function FailureActions({ messageId, error }) {
  const { t } = useTranslation();
  const register = useRegister();
  const [handleDelete] = useConfirmedAction(
    {
      title: t("support.deleteTitle"),
      message: t("support.deleteMessage"),
      confirmLabel: t("common.delete"),
    },
    () => removeFromOutbox(register, messageId),
  );

  return (
    <>
      <AppText variant="caption" color="secondary" align="right">
        {describeError(t, error)}
      </AppText>
      <Row>
        <Chip icon="trash-outline" label={t("common.delete")} onPress={handleDelete} />
        <Chip
          icon="refresh"
          label={t("common.retry")}
          onPress={() => retryMessage(register, messageId)}
        />
      </Row>
    </>
  );
}
