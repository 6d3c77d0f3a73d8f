import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Pill from "../../../components/atoms/Pill/Pill";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import { useServices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection, useIsOnline, useRegister } from "../../../hooks/useRegister";
import { describeStaff } from "../../../i18n/staffText";

export default function RegisterList({ registers, onChanged }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const { registerId } = useRegister().getSession();
  const { formatDateTime } = useFormatters();
  const staffMembers = useCollection("staffMembers");
  const dialog = {
    title: t("staff.signOutTitle"),
    message: t("staff.signOutMessage"),
    confirmLabel: t("auth.signOut"),
  };
  const [handleSignOut] = useConfirmedAction(dialog, (id) =>
    api.staff.signOutRegister(id).then(() => onChanged()),
  );

  function renderRegister({ id, number, name, lastSyncedAt, staffIds }) {
    const isThisDevice = id === registerId;
    const details = [
      staffIds
        .map((staffId) => describeStaff(t, staffMembers.get(staffId)))
        .filter(Boolean)
        .join(", "),
      lastSyncedAt
        ? t("sync.lastSynced", { time: formatDateTime(lastSyncedAt) })
        : t("sync.notSynced"),
    ];
    const signOutButton = (
      <IconButton
        variant="danger"
        icon="log-out-outline"
        label={t("staff.signOutRegister", { number })}
        isDisabled={!isOnline}
        onPress={() => handleSignOut(id)}
      />
    );
    return (
      <ListRow
        key={id}
        icon="phone-portrait-outline"
        tone="info"
        title={[t("sync.register", { number }), name].filter(Boolean).join(" · ")}
        subtitle={details.filter(Boolean).join("\n")}
        trailing={isThisDevice ? <Pill label={t("settings.sections.device")} /> : signOutButton}
      />
    );
  }

  return (
    <Section title={t("staff.devices")}>
      <Card isList>{registers.map(renderRegister)}</Card>
    </Section>
  );
}
