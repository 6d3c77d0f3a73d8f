import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import CardList from "../../../components/molecules/CardList/CardList";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import NoMatchState from "../../../components/molecules/NoMatchState/NoMatchState";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { parseScannedText } from "../../../domain/barcodes/gs1";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePermission, useRecord, useRegister } from "../../../hooks/useRegister";
import { useStockAlerts } from "../../../hooks/useStockAlerts";
import { findScannedSelection } from "../../../state/scanning";
import { useLayout } from "../../../theme";
import ScanButton from "../../shared/ScanButton";
import ScanListener from "../../shared/ScanListener";
import FirstProductState from "./FirstProductState";
import ListActions from "./ListActions";
import { ProductPane, ProductSheet } from "./ProductDetail";
import ProductListRow from "./ProductListRow";
import SelectionBar from "./SelectionBar";
import { useProductList } from "./useProductList";
import { useSelection } from "./useSelection";

export default function ProductsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const register = useRegister();
  const { isWide } = useLayout();
  const { formatNumber } = useFormatters();
  const canEdit = usePermission("manageStock");
  const alerts = useStockAlerts();
  const list = useProductList(alerts);
  const { selectedIds, setSelectedIds, toggleProduct } = useSelection();
  const [viewedId, setViewedId] = useState(null);
  const viewedProduct = useRecord("products", viewedId);

  const openProduct = useCallback(
    ({ id }) =>
      canEdit && !isWide ? navigation.navigate("ProductEdit", { productId: id }) : setViewedId(id),
    [canEdit, isWide, navigation],
  );
  const handlePress = selectedIds ? toggleProduct : openProduct;
  const addProduct = (params) => navigation.navigate("ProductEdit", params);

  const [handleScan] = useAction((text) => {
    const product = findScannedSelection(register, text)?.product;
    const { barcode } = parseScannedText(text);
    if (product) handlePress(product);
    else if (canEdit && !selectedIds) addProduct({ barcode });
    else list.setQuery(barcode);
  });

  if (list.isEmpty) return <FirstProductState onScan={handleScan} />;

  const renderRow = (product) => (
    <ProductListRow
      product={product}
      restockAlerts={alerts.restockByProductId.get(product.id)}
      slowAlerts={alerts.slowByProductId.get(product.id)}
      isSelected={selectedIds?.has(product.id)}
      isHighlighted={isWide && product.id === viewedId}
      onPress={handlePress}
      onLongPress={canEdit ? toggleProduct : undefined}
    />
  );
  const count = list.activeCount;
  const addAction = { icon: "add", label: t("products.add"), onPress: () => addProduct() };

  return (
    <SplitView pane={<ProductPane product={viewedProduct} />}>
      <ScanListener onScan={handleScan} />
      <Toolbar>
        <Row>
          <SearchField
            isFlexible
            placeholder={t("products.search", { count, number: formatNumber(count) })}
            value={list.query}
            onChangeText={list.setQuery}
          />
          <ScanButton onScan={handleScan} />
          {canEdit && <IconButton variant="primary" {...addAction} />}
        </Row>
        <ChipRow options={list.filterOptions} value={list.filter} onChange={list.setFilter} />
      </Toolbar>
      {list.matches.length > 0 ? (
        <CardList
          key={`${list.filter} ${list.order}`}
          items={list.matches}
          renderRow={renderRow}
          ListHeaderComponent={
            <ListActions list={list} selectedIds={selectedIds} onSelect={setSelectedIds} />
          }
        />
      ) : (
        <NoMatchState action={canEdit ? addAction : undefined} />
      )}
      {selectedIds && (
        <SelectionBar productIds={selectedIds} onClose={() => setSelectedIds(null)} />
      )}
      {viewedProduct && !isWide && (
        <ProductSheet product={viewedProduct} onClose={() => setViewedId(null)} />
      )}
    </SplitView>
  );
}
