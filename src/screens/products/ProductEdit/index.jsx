import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Banner from "../../../components/molecules/Banner/Banner";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useAction } from "../../../hooks/useAction";
import { useRecord } from "../../../hooks/useRegister";
import Screen from "../../shared/Screen";
import { useArchiving } from "../useArchiving";
import { useProductLinks } from "../useProductLinks";
import DetailsSection from "./DetailsSection";
import PriceSection from "./PriceSection";
import UnitsSection from "./UnitsSection";
import { useCatalogSuggestion } from "./useCatalogSuggestion";
import { useProductForm } from "./useProductForm";
import VariantsSection from "./VariantsSection";

export default function ProductEditScreen({ route }) {
  const { t } = useTranslation();
  const { productId, barcode } = route.params ?? {};
  const product = useRecord("products", productId);
  if (productId && !product) {
    return (
      <Screen>
        <EmptyState
          icon="cube-outline"
          title={t("products.missingTitle")}
          message={t("products.missingMessage")}
        />
      </Screen>
    );
  }
  return <ProductForm key={productId} product={product} barcode={barcode} />;
}

function ProductForm({ product, barcode }) {
  const { t } = useTranslation();
  const form = useProductForm(product, barcode);
  useCatalogSuggestion(form, barcode);
  const navigation = useNavigation();
  // The linked screens show the saved product, so edits are saved first.
  const links = useProductLinks(product, (...route) =>
    form.isDirty
      ? form.saveProduct(() => navigation.replace(...route))
      : navigation.navigate(...route),
  );
  const setArchived = useArchiving();
  const [restoreProduct] = useAction(() => setArchived([product], false));
  const [archiveProduct] = useAction(async () => {
    if ((await setArchived([product], true)) && !form.isDirty) form.leaveScreen();
  });

  return (
    <Screen
      title={product ? undefined : t("products.new")}
      footer={
        <Button
          label={t("products.save")}
          isBusy={form.isSaving}
          onPress={() => form.saveProduct()}
        />
      }
    >
      {product?.isArchived && (
        <Banner
          isFullWidth
          icon="archive-outline"
          message={t("products.archivedBanner")}
          action={{ label: t("products.restore"), onPress: restoreProduct }}
        />
      )}
      <ScrollBody>
        <DetailsSection form={form} />
        <PriceSection form={form} />
        <VariantsSection form={form} product={product} />
        <UnitsSection form={form} />
        {product && !product.isArchived && (
          <Card isList>
            {links.map((link) => (
              <ListRow
                key={link.title}
                subtitle={form.isDirty && t("products.savesFirst")}
                {...link}
              />
            ))}
            <ListRow
              icon="archive-outline"
              tone="error"
              title={t("products.archive")}
              onPress={archiveProduct}
            />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
