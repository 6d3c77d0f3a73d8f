import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { usePermission } from "../../../hooks/useRegister";
import ScanButton from "../../shared/ScanButton";
import ScanListener from "../../shared/ScanListener";

export default function FirstProductState({ onScan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = usePermission("manageStock");
  const content = {
    icon: "barcode-outline",
    title: t("checkout.firstProductTitle"),
    message: t("checkout.firstProductMessage"),
  };

  if (!canEdit) {
    const onPress = () => navigation.navigate("Checkout");
    return <EmptyState {...content} action={{ label: t("products.openCheckout"), onPress }} />;
  }
  return (
    <EmptyState {...content}>
      <ScanListener onScan={onScan} />
      <Row>
        <ScanButton onScan={onScan} />
        <Button
          isCompact
          icon="add"
          label={t("products.add")}
          onPress={() => navigation.navigate("ProductEdit")}
        />
      </Row>
      <Button
        isCompact
        variant="plain"
        icon="document-text-outline"
        label={t("products.importList")}
        onPress={() => navigation.navigate("Import", { kind: "products" })}
      />
    </EmptyState>
  );
}
