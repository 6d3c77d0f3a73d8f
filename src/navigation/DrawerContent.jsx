import { useDrawerStatus } from "@react-navigation/drawer";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import AppText from "../components/atoms/AppText/AppText";
import Logo from "../components/atoms/Logo/Logo";
import ListRow from "../components/molecules/ListRow/ListRow";
import { useCurrentStaff, useStoreSettings } from "../hooks/useRegister";
import { useTheme } from "../theme";
import { DRAWER_ICONS } from "./routes";
import { useStyles } from "./styles";

export default function DrawerContent({ navigation, routes }) {
  const { t } = useTranslation();
  const { gradient } = useTheme();
  const styles = useStyles();
  const store = useStoreSettings();
  const staff = useCurrentStaff();
  const isOpen = useDrawerStatus() === "open";

  function openRoute(name) {
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  return (
    <ScrollView aria-hidden={!isOpen} bounces={false} keyboardShouldPersistTaps="handled">
      <LinearGradient {...gradient}>
        <SafeAreaView edges={["top", "left"]} style={styles.drawerHeader}>
          <Logo size={52} />
          <AppText variant="title" color="onGradient" numberOfLines={2}>
            {store.name}
          </AppText>
          <AppText variant="label" color="onGradient" numberOfLines={1}>
            {[staff.name, t(`roles.${staff.role}`)].filter(Boolean).join(" · ")}
          </AppText>
        </SafeAreaView>
      </LinearGradient>
      <SafeAreaView edges={["bottom", "left"]} style={styles.drawerEntries}>
        {routes.map(({ name, Badge }) => (
          <ListRow
            key={name}
            tabIndex={isOpen ? 0 : -1}
            icon={`${DRAWER_ICONS[name]}-outline`}
            title={t(`routes.${name}`)}
            trailing={Badge && <Badge />}
            onPress={() => openRoute(name)}
          />
        ))}
      </SafeAreaView>
    </ScrollView>
  );
}
