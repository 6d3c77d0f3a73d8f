import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useCollection } from "../../../hooks/useRegister";
import Screen from "../../shared/Screen";
import { useCategories } from "../useCategories";
import CategorySheet from "./CategorySheet";

export default function CategoriesScreen() {
  const { t } = useTranslation();
  const categories = useCategories();
  const products = useCollection("products");
  const productCounts = useMemo(() => countByCategory(products), [products]);
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <Screen
      footer={
        <Button icon="add" label={t("products.categories.new")} onPress={() => setSheetProps({})} />
      }
    >
      {categories.length === 0 ? (
        <EmptyState
          icon="albums-outline"
          title={t("products.categories.emptyTitle")}
          message={t("products.categories.emptyMessage")}
        />
      ) : (
        <ScrollBody>
          <Card isList>
            {categories.map((category) => (
              <ListRow
                key={category.id}
                hasChevron
                icon={`${category.icon}-outline`}
                tone={category.color}
                title={category.name}
                subtitle={t("products.productCount", {
                  count: productCounts.get(category.id) ?? 0,
                })}
                onPress={() => setSheetProps({ category })}
              />
            ))}
          </Card>
        </ScrollBody>
      )}
      {sheetProps && <CategorySheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}

function countByCategory(products) {
  const counts = new Map();
  for (const { categoryId, isArchived } of products.values()) {
    if (!isArchived) counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  }
  return counts;
}
