import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import OptionSheet from "../../../components/molecules/OptionSheet/OptionSheet";
import { useAction } from "../../../hooks/useAction";
import { useNotices } from "../../../hooks/useApp";
import { useCollection, useRegister } from "../../../hooks/useRegister";
import { useRouteNames } from "../../../hooks/useRouteNames";
import { generateMissingBarcodes, saveProductChanges } from "../../../state/products";
import { useLayout } from "../../../theme";
import ActionSheet from "../ActionSheet";
import { useArchiving } from "../useArchiving";
import { useCategoryOptions } from "../useCategories";
import PriceChangeSheet from "./PriceChangeSheet";

/** The bulk actions on the Set `productIds`. `onClose` ends selection mode. */
export default function SelectionBar({ productIds, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const register = useRegister();
  const { isWide } = useLayout();
  const { showToast } = useNotices();
  const routeNames = useRouteNames();
  const categoryOptions = useCategoryOptions();
  const setArchived = useArchiving();
  const allProducts = useCollection("products");
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const products = [...productIds].flatMap((id) => allProducts.get(id) ?? []);
  const count = products.length;
  const isArchived = products.every((product) => product.isArchived);

  async function saveChanges(payloads) {
    await saveProductChanges(register, payloads);
    showToast(t("products.updatedCount", { count }));
    onClose();
  }
  const [changeCategory] = useAction((categoryId) =>
    saveChanges(products.map(({ id }) => ({ id, categoryId }))),
  );
  // The selection stays, because printing the labels is the usual next step.
  const [generateBarcodes, isGenerating] = useAction(async () => {
    const barcodeCount = await generateMissingBarcodes(register, products);
    const key = barcodeCount > 0 ? "products.generatedCount" : "products.nothingToGenerate";
    showToast(t(key, { count: barcodeCount }));
  });
  const [toggleArchived] = useAction(async () => {
    if (await setArchived(products, !isArchived)) onClose();
  });

  const actions = [
    {
      icon: "albums-outline",
      title: t("products.changeCategory"),
      onPress: () => setSheetName("category"),
    },
    {
      icon: "pricetag-outline",
      title: t("products.changePrices"),
      onPress: () => setSheetName("price"),
    },
    {
      icon: "barcode-outline",
      title: t("products.generateBarcodes"),
      subtitle: t("products.generateBarcodesHint"),
      onPress: generateBarcodes,
    },
    routeNames.includes("Labels") && {
      icon: "print-outline",
      title: t("products.printLabels"),
      onPress: () => navigation.navigate("Labels", { productIds: [...productIds] }),
    },
    isArchived
      ? { icon: "arrow-undo-outline", title: t("products.restore"), onPress: toggleArchived }
      : {
          icon: "archive-outline",
          tone: "error",
          title: t("products.archive"),
          onPress: toggleArchived,
        },
  ].filter(Boolean);

  return (
    <FooterBar isAboveTabBar={!isWide}>
      <Row>
        <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
        <Button
          isFlexible
          label={count > 0 ? t("products.editCount", { count }) : t("products.selectPrompt")}
          isDisabled={count === 0}
          isBusy={isGenerating}
          onPress={() => setSheetName("actions")}
        />
      </Row>
      {sheetName === "actions" && (
        <ActionSheet
          title={t("products.productCount", { count })}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {sheetName === "category" && (
        <OptionSheet
          title={t("products.changeCategory")}
          options={categoryOptions}
          onChange={changeCategory}
          onClose={closeSheet}
        />
      )}
      {sheetName === "price" && (
        <PriceChangeSheet products={products} onSave={saveChanges} onClose={closeSheet} />
      )}
    </FooterBar>
  );
}
