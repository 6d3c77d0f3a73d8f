import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import { useRouteNames } from "../../../hooks/useRouteNames";
import Screen from "../../shared/Screen";
import { useSignOut } from "../../shared/useSignOut";
import PreferenceRow from "./PreferenceRow";
import { SECTIONS } from "./sections";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const routeNames = useRouteNames();
  const handleSignOut = useSignOut();

  function renderSection([name, allLinks]) {
    const links = allLinks.filter((link) => routeNames.includes(link.routeName));
    if (links.length === 0) return null;
    return (
      <Section key={name} title={t(`settings.sections.${name}`)}>
        <Card isList>
          {links.map(({ routeName, Badge, ...appearance }) => (
            <ListRow
              key={routeName}
              hasChevron
              {...appearance}
              trailing={Badge && <Badge />}
              title={t(`routes.${routeName}`)}
              subtitle={t(`settings.hints.${routeName}`)}
              aria-label={t(`routes.${routeName}`)}
              accessibilityHint={t(`settings.hints.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </Card>
      </Section>
    );
  }

  return (
    <Screen>
      <ScrollBody>
        {Object.entries(SECTIONS).map(renderSection)}
        <Section title={t("settings.sections.display")}>
          <Card isList>
            <PreferenceRow
              name="language"
              icon="language-outline"
              values={["system", "en", "zh"]}
            />
            <PreferenceRow
              name="appearance"
              icon="contrast-outline"
              values={["system", "light", "dark"]}
            />
          </Card>
        </Section>
        <Button
          variant="danger"
          icon="log-out-outline"
          label={t("auth.signOut")}
          onPress={handleSignOut}
        />
        <AppText variant="caption" color="secondary" align="center">
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
