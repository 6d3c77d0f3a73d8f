import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import { useDevice } from "../../../hooks/useHardware";
import LabelPreview from "../LabelPreview";

/** The preview of `label`, and the choice between the label printer and an A4 sheet. */
export default function LabelOutput({ label, size, isSheet, onSheetChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const printer = useDevice("label");

  function handlePrinterPress() {
    onSheetChange(false);
    if (!printer) navigation.navigate("PrinterSetup", { kind: "label" });
  }

  return (
    <Stack gap="sm">
      <Row isWrapping justify="center">
        <Chip
          icon="pricetag-outline"
          label={t("devices.kinds.label")}
          isSelected={!isSheet}
          onPress={handlePrinterPress}
        />
        <Chip
          icon="document-outline"
          label={t("labels.sheet")}
          isSelected={isSheet}
          onPress={() => onSheetChange(true)}
        />
      </Row>
      <LabelPreview label={label} size={size} />
      <AppText variant="caption" color="secondary" align="center">
        {t(isSheet ? "labels.sheetSize" : "labels.sizeOption", size)}
      </AppText>
    </Stack>
  );
}
