import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import { useAction } from "../../../hooks/useAction";
import { useNotices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection, useRegister } from "../../../hooks/useRegister";
import { describeError } from "../../../i18n/errorText";
import { describeStaff } from "../../../i18n/staffText";
import { enqueueOperation } from "../../../state/operations";
import { describeOperation } from "./operationText";

export default function AttentionList({ rejections, flags }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { requestConfirmation } = useNotices();
  const formatters = useFormatters();
  const staffMembers = useCollection("staffMembers");

  const [handleDismiss] = useAction(async (dismissItem) => {
    const dialog = {
      title: t("sync.dismissTitle"),
      message: t("sync.dismissMessage"),
      confirmLabel: t("common.remove"),
    };
    if (await requestConfirmation(dialog)) await dismissItem();
  });
  const renderDismissButton = (dismissItem) => (
    <IconButton
      variant="secondary"
      icon="checkmark"
      label={t("sync.dismiss")}
      onPress={() => handleDismiss(dismissItem)}
    />
  );
  const describeOrigin = (staffId, time) =>
    [describeStaff(t, staffMembers.get(staffId)), formatters.formatDateTime(time)]
      .filter(Boolean)
      .join(" · ");

  function renderRejection(rejection) {
    return (
      <ListRow
        key={rejection.id}
        icon="close-circle-outline"
        tone="error"
        title={t("sync.notSaved", { change: describeOperation(t, formatters, rejection) })}
        subtitle={`${describeError(t, rejection.error)}\n${describeOrigin(rejection.staffId, rejection.occurredAt)}`}
        trailing={renderDismissButton(() => register.engine.dismissRejection(rejection.id))}
      />
    );
  }

  function renderFlag({ id, code, details, staffId, createdAt }) {
    const values = { ...details, amount: formatters.formatMoney(details.amount ?? 0) };
    return (
      <ListRow
        key={id}
        icon="flag-outline"
        tone="warning"
        title={t(`flags.${code}.title`)}
        subtitle={`${t(`flags.${code}.message`, values)}\n${describeOrigin(staffId, createdAt)}`}
        trailing={renderDismissButton(() => enqueueOperation(register, "flag.dismiss", { id }))}
      />
    );
  }

  return (
    <Section title={t("sync.needsAttention")}>
      <Card isList>
        {rejections.map(renderRejection)}
        {flags.map(renderFlag)}
      </Card>
    </Section>
  );
}
