import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import KeyboardSafeView from "../../components/atoms/KeyboardSafeView/KeyboardSafeView";
import FooterBar from "../../components/molecules/FooterBar/FooterBar";
import AppHeader from "./AppHeader";
import { useStyles } from "./styles";

/**
 * The frame of a stack screen: header with a back button, body, and an optional `footer`.
 * `title` defaults to `routes.<route name>`. Tab screens get their header from the tab navigator.
 */
export default function Screen({ title, navigationAction, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const styles = useStyles();
  const backAction = { icon: "arrow-back", label: t("common.back"), onPress: navigation.goBack };
  return (
    <KeyboardSafeView>
      <AppHeader
        title={title ?? t(`routes.${route.name}`)}
        navigationAction={navigationAction ?? backAction}
      />
      <SafeAreaView edges={["left", "right"]} style={styles.body}>
        {children}
      </SafeAreaView>
      {footer && <FooterBar>{footer}</FooterBar>}
    </KeyboardSafeView>
  );
}
