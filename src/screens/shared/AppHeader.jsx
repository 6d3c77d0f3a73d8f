import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Pill from "../../components/atoms/Pill/Pill";
import Touchable from "../../components/atoms/Touchable/Touchable";
import Banner from "../../components/molecules/Banner/Banner";
import Header from "../../components/molecules/Header/Header";
import { useSessionState } from "../../hooks/useApp";
import { useCurrentStaff, useIsOnline, useStoreSettings } from "../../hooks/useRegister";
import { useSyncSummary } from "../../hooks/useSyncSummary";
import { describeStaff } from "../../i18n/staffText";
import { useStyles } from "./styles";

/** The gradient header with the store's name and sync state, and the offline banner below it. */
export default function AppHeader({ title, navigationAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const store = useStoreSettings();
  const isOnline = useIsOnline();
  const summary = useSyncSummary();
  const staff = useCurrentStaff();
  const isSharedDevice = useSessionState(({ session }) => session?.staffIds.length > 1);
  const subtitle = isSharedDevice ? `${describeStaff(t, staff)} · ${store.name}` : store.name;
  return (
    <>
      <Header title={title} subtitle={subtitle} navigationAction={navigationAction}>
        <Touchable style={styles.syncButton} onPress={() => navigation.navigate("Sync")}>
          <Pill {...summary} />
        </Touchable>
      </Header>
      {!isOnline && (
        <Banner isFullWidth icon="cloud-offline-outline" message={t("sync.offlineBanner")} />
      )}
    </>
  );
}
