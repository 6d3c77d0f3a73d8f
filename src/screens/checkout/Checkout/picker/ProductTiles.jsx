import { FlashList } from "@shopify/flash-list";
import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import ChipRow from "../../../../components/molecules/ChipRow/ChipRow";
import { searchProducts } from "../../../../domain/productSearch";
import { useCollection } from "../../../../hooks/useRegister";
import { useRegisterAction } from "../../../../hooks/useRegisterAction";
import { addPrompt, addSelection } from "../../../../state/scanning";
import { useStyles } from "./styles";
import { ActionTile, ProductTile } from "./Tile";

const THREE_COLUMN_MIN_WIDTH = 1050;
const ACTION_TILES = [
  { id: "customAmount", icon: "keypad-outline" },
  { id: "quickAdd", icon: "add" },
];

function ProductTiles() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const productsById = useCollection("products");
  const categories = useCollection("categories");
  const sellSelection = useRegisterAction(addSelection);
  const showPrompt = useRegisterAction(addPrompt);
  const [chosenFilter, setChosenFilter] = useState(null);

  const products = useMemo(() => searchProducts(productsById, ""), [productsById]);
  const options = useMemo(
    () => listFilterOptions(t, products, categories),
    [t, products, categories],
  );
  const filter = options.find((option) => option.value === chosenFilter) ?? options[0];
  const tiles = useMemo(
    () => [...ACTION_TILES, ...products.filter(filter.isMatch)],
    [products, filter],
  );

  function renderTile({ item }) {
    if (!item.icon)
      return <ProductTile product={item} onPress={() => sellSelection({ product: item })} />;
    return (
      <ActionTile
        icon={item.icon}
        label={t(`checkout.${item.id}`)}
        onPress={() => showPrompt({ type: item.id })}
      />
    );
  }

  return (
    <>
      <View style={styles.filters}>
        {options.length > 1 && (
          <ChipRow options={options} value={filter.value} onChange={setChosenFilter} />
        )}
      </View>
      <FlashList
        key={filter.value}
        data={tiles}
        numColumns={width >= THREE_COLUMN_MIN_WIDTH ? 3 : 2}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item.icon ? "action" : "product")}
        renderItem={renderTile}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
      />
    </>
  );
}

function listFilterOptions(t, products, categories) {
  const isFavorite = (product) => product.isFavorite;
  const categoryOptions = [...categories.values()]
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name }) => ({
      value: id,
      label: name,
      isMatch: (product) => product.categoryId === id,
    }));
  const options = [
    { value: "favorites", label: t("checkout.favorites"), isMatch: isFavorite },
    { value: "all", label: t("common.all"), isMatch: () => true },
    ...categoryOptions,
  ];
  return options.filter((option) => option.value === "all" || products.some(option.isMatch));
}

export default memo(ProductTiles);
