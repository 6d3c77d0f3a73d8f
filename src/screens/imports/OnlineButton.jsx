import { useTranslation } from "react-i18next";

import AppText from "../../components/atoms/AppText/AppText";
import Button from "../../components/atoms/Button/Button";
import { useIsOnline } from "../../hooks/useRegister";

/** A Button that is disabled, with the reason, while the register is offline. */
export default function OnlineButton({ isDisabled, ...props }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <AppText variant="caption" color="secondary" align="center">
          {t("common.needsInternet")}
        </AppText>
      )}
      <Button isDisabled={isDisabled || !isOnline} {...props} />
    </>
  );
}
