import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "../../components/atoms/Card/Card";
import ListRow from "../../components/molecules/ListRow/ListRow";
import { useRouteNames } from "../../hooks/useRouteNames";

const GUIDE_IDS = { receipt: "printer", label: "blankLabels", scale: "scale" };

/** The guide to the device `kind` and, for a scale, the settings of its printed labels. */
export default function DeviceLinks({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEditScaleLabels = useRouteNames().includes("ScaleLabelSettings");
  const guideId = GUIDE_IDS[kind];

  return (
    <Card isList>
      {kind === "scale" && canEditScaleLabels && (
        <ListRow
          hasChevron
          icon="barcode-outline"
          tone="info"
          title={t("routes.ScaleLabelSettings")}
          subtitle={t("devices.scaleLabelsHint")}
          onPress={() => navigation.navigate("ScaleLabelSettings")}
        />
      )}
      <ListRow
        hasChevron
        icon="book-outline"
        title={t("devices.guide")}
        subtitle={t(`guides.${guideId}.title`)}
        onPress={() => navigation.navigate("Guide", { guideId }, { pop: true })}
      />
    </Card>
  );
}
