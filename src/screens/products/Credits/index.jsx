import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useAction } from "../../../hooks/useAction";
import Screen from "../../shared/Screen";

const LINKS = {
  openFoodFacts: {
    icon: "nutrition-outline",
    tone: "warning",
    url: "https://world.openfoodfacts.org",
  },
  openPrices: { icon: "pricetags-outline", tone: "brand", url: "https://prices.openfoodfacts.org" },
  usda: { icon: "leaf-outline", tone: "success", url: "https://fdc.nal.usda.gov" },
  license: {
    icon: "document-text-outline",
    tone: "info",
    url: "https://opendatacommons.org/licenses/odbl/1-0/",
  },
};

export default function CreditsScreen() {
  const { t } = useTranslation();
  const [openUrl] = useAction((url) => Linking.openURL(url));
  return (
    <Screen>
      <ScrollBody>
        <Card>
          <AppText color="secondary">{t("products.credits.introduction")}</AppText>
        </Card>
        <Card isList>
          {Object.entries(LINKS).map(([name, { url, ...appearance }]) => (
            <ListRow
              key={name}
              role="link"
              title={t(`products.credits.${name}.title`)}
              subtitle={t(`products.credits.${name}.notice`)}
              trailing={<Icon name="open-outline" size={18} color="secondary" />}
              onPress={() => openUrl(url)}
              {...appearance}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
