import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import { listReceivedLabels } from "../../../domain/stock/intakes";
import { useCollection } from "../../../hooks/useRegister";
import { useRouteNames } from "../../../hooks/useRouteNames";

export default function LabelsButton({ lines }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = listReceivedLabels(lines, useCollection("products"));
  const count = items.reduce((total, item) => total + item.copies, 0);
  if (!useRouteNames().includes("Labels")) return null;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="pricetag-outline"
      label={t("intakes.printLabels", { count })}
      onPress={() => navigation.navigate("Labels", { items })}
    />
  );
}
