import { useTranslation } from "react-i18next";

import Stack from "../../../../components/atoms/Stack/Stack";
import EmptyState from "../../../../components/molecules/EmptyState/EmptyState";
import { useSyncData } from "../../../../hooks/useRegister";
import { useRegisterAction } from "../../../../hooks/useRegisterAction";
import { addPrompt } from "../../../../state/scanning";
import { useLayout } from "../../../../theme";
import { useStyles } from "./styles";

/** `onOpenCamera` is null while the camera is open. */
export default function EmptyCart({ onOpenCamera }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const styles = useStyles();
  const hasProducts = useSyncData((data) => data.records.products.size > 0);
  const showPrompt = useRegisterAction(addPrompt);
  const scanAction = onOpenCamera && {
    icon: "camera-outline",
    label: t("checkout.startScanning"),
    onPress: onOpenCamera,
  };
  // A wide layout shows this as a tile beside the cart.
  const customAmountAction = !isWide && {
    icon: "keypad-outline",
    label: t("checkout.customAmount"),
    onPress: () => showPrompt({ type: "customAmount" }),
  };

  return (
    <Stack style={styles.emptyOverlay}>
      <EmptyState
        icon="barcode-outline"
        title={t(hasProducts ? "checkout.emptyTitle" : "checkout.firstProductTitle")}
        message={t(hasProducts ? "checkout.emptyMessage" : "checkout.firstProductMessage")}
        action={hasProducts ? customAmountAction : scanAction}
      />
    </Stack>
  );
}
