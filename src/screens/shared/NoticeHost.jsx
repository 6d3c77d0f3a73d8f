import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "../../components/molecules/ConfirmDialog/ConfirmDialog";
import Toast from "../../components/molecules/Toast/Toast";
import { memoizeByRecord } from "../../domain/memoize";
import { useNotices, useNoticeState } from "../../hooks/useApp";
import { describeError } from "../../i18n/errorText";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

// The host mounts again whenever a sheet opens or closes, which must not extend a toast.
const getExpiryTime = memoizeByRecord(
  (toast) => Date.now() + (toast.error || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS),
);

export default function NoticeHost() {
  const { t } = useTranslation();
  const { hideToast } = useNotices();
  const toast = useNoticeState((notices) => notices.toast);
  const dialog = useNoticeState((notices) => notices.dialog);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, getExpiryTime(toast) - Date.now());
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function handleAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <>
      {toast && (
        <Toast
          tone={toast.tone}
          message={toast.message ?? describeError(t, toast.error)}
          action={toast.action && { label: toast.action.label, onPress: handleAction }}
        />
      )}
      {dialog && <ConfirmDialog {...dialog} />}
    </>
  );
}
