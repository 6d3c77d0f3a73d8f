import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { shareFile } from "../../../hardware/files/shareFile";
import { useNotices, useServices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import {
  useCurrentStaff,
  useIsOnline,
  useRegister,
  useStoreSettings,
} from "../../../hooks/useRegister";
import { useToday } from "../../../hooks/useToday";
import { leaveStore } from "../../../state/signOut";
import CodeSheet from "../../shared/CodeSheet";
import QueryContent from "../../shared/QueryContent";
import Screen from "../../shared/Screen";
import { useTeamQuery } from "../../staff/useTeamQuery";

export default function StoreDataScreen() {
  const staffId = useCurrentStaff().id;
  return (
    <Screen>
      <QueryContent query={useTeamQuery()}>
        {({ staffMembers }) => (
          <DataActions phone={staffMembers.find(({ id }) => id === staffId).phone} />
        )}
      </QueryContent>
    </Screen>
  );
}

function DataActions({ phone }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const register = useRegister();
  const { showToast } = useNotices();
  const { name } = useStoreSettings();
  const today = useToday();
  const [sheetProps, setSheetProps] = useState(null);

  async function exportStore(code) {
    const content = await api.staff.exportStore(code);
    await shareFile(`awning-${today}.zip`, content);
    setSheetProps(null);
  }

  async function deleteStore(code) {
    await api.staff.deleteStore(code);
    await leaveStore(register);
    showToast(t("settings.deletion.done"));
  }

  const dialog = {
    title: t("settings.deletion.question", { name }),
    message: t("settings.deletion.message"),
    confirmLabel: t("auth.sendCode"),
  };
  const [handleDelete] = useConfirmedAction(dialog, () =>
    setSheetProps({
      submitLabel: t("settings.deletion.confirm"),
      submitVariant: "dangerSolid",
      onCode: deleteStore,
    }),
  );
  const handleExport = () =>
    setSheetProps({ submitLabel: t("settings.export.confirm"), onCode: exportStore });

  return (
    <ScrollBody>
      <ActionCard
        name="export"
        icon="archive-outline"
        tone="brand"
        variant="secondary"
        onPress={handleExport}
      />
      <ActionCard
        name="deletion"
        icon="trash-outline"
        tone="error"
        variant="danger"
        onPress={handleDelete}
      />
      {sheetProps && (
        <CodeSheet phone={phone} {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </ScrollBody>
  );
}

function ActionCard({ name, icon, tone, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <AppText variant="heading">{t(`settings.${name}.title`)}</AppText>
      </Row>
      <AppText color="secondary">{t(`settings.${name}.message`)}</AppText>
      <Button
        label={t(isOnline ? `settings.${name}.action` : "common.needsInternet")}
        isDisabled={!isOnline}
        {...buttonProps}
      />
    </Card>
  );
}
