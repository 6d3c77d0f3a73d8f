import { useTranslation } from "react-i18next";

import { useAction } from "../../hooks/useAction";
import { useNotices } from "../../hooks/useApp";
import { useRegister } from "../../hooks/useRegister";
import { checkCanSignOut, signOut } from "../../state/signOut";

/** Returns a handler that confirms and signs out, unless changes are still waiting to sync. */
export function useSignOut() {
  const { t } = useTranslation();
  const register = useRegister();
  const { requestConfirmation } = useNotices();
  const [handleSignOut] = useAction(async () => {
    checkCanSignOut(register);
    const isConfirmed = await requestConfirmation({
      title: t("auth.signOutTitle"),
      message: t("auth.signOutMessage"),
      confirmLabel: t("auth.confirmSignOut"),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(register);
  });
  return handleSignOut;
}
