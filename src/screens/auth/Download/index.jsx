import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import ProgressBar from "../../../components/atoms/ProgressBar/ProgressBar";
import { useRegister, useSyncStatus } from "../../../hooks/useRegister";
import { useSignOut } from "../../shared/useSignOut";
import AuthLayout from "../AuthLayout";
import RequestErrorBanner from "../RequestErrorBanner";

export default function DownloadScreen() {
  const { t } = useTranslation();
  const { engine } = useRegister();
  const { error, isSyncing, downloadProgress } = useSyncStatus((status) => status);
  const handleSignOut = useSignOut();
  const footer = error && (
    <>
      <Button label={t("common.retry")} isBusy={isSyncing} onPress={engine.requestSync} />
      <Button variant="plain" isCompact label={t("auth.signOut")} onPress={handleSignOut} />
    </>
  );
  return (
    <AuthLayout title={t("auth.downloadTitle")} message={t("auth.downloadMessage")} footer={footer}>
      <ProgressBar label={t("auth.downloadTitle")} progress={downloadProgress} />
      {error && <RequestErrorBanner error={error} />}
    </AuthLayout>
  );
}
