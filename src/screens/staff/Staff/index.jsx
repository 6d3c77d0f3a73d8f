import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import { formatPhone } from "../../../domain/phones";
import { useServices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useIsOnline, useStoreSettings } from "../../../hooks/useRegister";
import QueryContent from "../../shared/QueryContent";
import Screen from "../../shared/Screen";
import StaffRow from "../StaffRow";
import { useTeamQuery } from "../useTeamQuery";
import RegisterList from "./RegisterList";
import StaffSheet from "./StaffSheet";

export default function StaffScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const { country } = useStoreSettings();
  const isOnline = useIsOnline();
  const query = useTeamQuery();
  // `{staffMember}` while editing, and `{}` while inviting.
  const [sheetProps, setSheetProps] = useState(null);
  const dialog = {
    title: t("staff.withdrawTitle"),
    message: t("staff.withdrawMessage"),
    confirmLabel: t("staff.withdraw"),
  };
  const [handleWithdraw] = useConfirmedAction(dialog, (id) =>
    api.staff.cancelInvitation(id).then(() => query.refetch()),
  );

  const renderStaffMember = (staffMember) => (
    <StaffRow
      key={staffMember.id}
      hasChevron
      staff={staffMember}
      subtitle={formatPhone(staffMember.phone, country)}
      isDisabled={!isOnline}
      onPress={() => setSheetProps({ staffMember })}
    />
  );
  const renderInvitation = (invitation) => (
    <StaffRow
      key={invitation.id}
      staff={invitation}
      subtitle={`${t(`roles.${invitation.role}`)} · ${formatPhone(invitation.phone, country)}`}
      badge={null}
      trailing={
        <IconButton
          icon="close"
          color="secondary"
          label={t("staff.withdraw")}
          isDisabled={!isOnline}
          onPress={() => handleWithdraw(invitation.id)}
        />
      }
    />
  );
  const footer = (
    <Button
      icon="person-add-outline"
      label={t(isOnline ? "staff.invite" : "common.needsInternet")}
      isDisabled={!isOnline}
      onPress={() => setSheetProps({})}
    />
  );

  return (
    <Screen footer={footer}>
      <QueryContent query={query}>
        {({ staffMembers, invitations, registers }) => (
          <ScrollBody>
            <Card isList>{staffMembers.map(renderStaffMember)}</Card>
            {invitations.length > 0 && (
              <Section title={t("staff.invited")}>
                <Card isList>{invitations.map(renderInvitation)}</Card>
              </Section>
            )}
            <RegisterList registers={registers} onChanged={query.refetch} />
          </ScrollBody>
        )}
      </QueryContent>
      {sheetProps && (
        <StaffSheet {...sheetProps} onSaved={query.refetch} onClose={() => setSheetProps(null)} />
      )}
    </Screen>
  );
}
