import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import AppText from "../components/atoms/AppText/AppText";
import Icon from "../components/atoms/Icon/Icon";
import Touchable from "../components/atoms/Touchable/Touchable";
import { useLayout } from "../theme";
import { TAB_ICONS } from "./routes";
import { useStyles } from "./styles";

/** A bottom bar on a phone, and a left rail on a wide layout. */
export default function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const styles = useStyles();
  if (state.routes.length === 1) return null;

  function renderTab({ key, name }, index) {
    const isSelected = index === state.index;
    const color = isSelected ? "brand" : "secondary";
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={[
          styles.tab,
          isWide ? styles.railTab : styles.barTab,
          isSelected && styles.selectedTab,
        ]}
      >
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
        <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {t(`routes.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <SafeAreaView
      role="tablist"
      edges={["bottom", "left"]}
      style={[styles.tabs, isWide ? styles.rail : styles.bar]}
    >
      {state.routes.map(renderTab)}
    </SafeAreaView>
  );
}
