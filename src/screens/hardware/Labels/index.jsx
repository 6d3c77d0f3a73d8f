import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import NoMatchState from "../../../components/molecules/NoMatchState/NoMatchState";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { parseScannedText } from "../../../domain/barcodes/gs1";
import { searchProducts } from "../../../domain/productSearch";
import { SHEET_LABEL_SIZE } from "../../../hardware/printers/html";
import { buildLabel, LABEL_SIZES } from "../../../hardware/printers/labelLayout";
import { useFormatters } from "../../../hooks/useFormatters";
import { useDevice } from "../../../hooks/useHardware";
import { useCollection, useRegister } from "../../../hooks/useRegister";
import { useLayout } from "../../../theme";
import ProductChecklistSheet from "../../shared/ProductChecklistSheet";
import ScanButton from "../../shared/ScanButton";
import ScanListener from "../../shared/ScanListener";
import Screen from "../../shared/Screen";
import PrinterProblem from "../PrinterProblem";
import { useStyles } from "../styles";
import CopiesSheet from "./CopiesSheet";
import LabelOutput from "./LabelOutput";
import LabelRow from "./LabelRow";
import PrintButton from "./PrintButton";
import { listVariantItems, useLabelList } from "./useLabelList";

export default function LabelsScreen({ route }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const styles = useStyles();
  const register = useRegister();
  const formatters = useFormatters();
  const printer = useDevice("label");
  const products = useCollection("products");
  const list = useLabelList(route.params);
  const [search, setSearch] = useState("");
  const [prefersSheet, setPrefersSheet] = useState(false);
  const [editedItem, setEditedItem] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const matches = useMemo(
    () => (search.trim() ? listVariantItems(searchProducts(products, search)) : null),
    [products, search],
  );
  const rows = matches?.map((item) => ({ ...item, copies: list.getCopies(item.id) })) ?? list.items;
  const isSheet = prefersSheet || !printer;
  const size = isSheet ? SHEET_LABEL_SIZE : LABEL_SIZES[printer.sizeName];
  const previewItem = list.items.find((item) => item.copies > 0) ?? list.items[0];
  const output = previewItem && (
    <LabelOutput
      label={buildLabel(previewItem, formatters)}
      size={size}
      isSheet={isSheet}
      onSheetChange={setPrefersSheet}
    />
  );

  function handleScan(scannedText) {
    const { barcode } = parseScannedText(scannedText);
    const variant = register.findByBarcode(barcode)?.variant;
    if (variant) list.addCopy(variant.id);
    setSearch(variant ? "" : barcode);
  }

  function handleQueued() {
    list.clearItems();
    setSearch("");
  }

  const renderRow = (item) => (
    <LabelRow
      item={item}
      onPress={() => setEditedItem(item)}
      onCopiesChange={(copies) => list.setCopies(item.id, copies)}
    />
  );
  const pickerAction = {
    icon: "list",
    label: t("promotions.pickProducts"),
    onPress: () => setIsPickerOpen(true),
  };
  const header = isWide || matches ? null : <View style={styles.labelHeader}>{output}</View>;
  const emptyState = matches ? (
    <NoMatchState />
  ) : (
    <EmptyState
      icon="pricetags-outline"
      title={t("labels.emptyTitle")}
      message={t("labels.emptyMessage")}
      action={pickerAction}
    />
  );
  const pane = output ? (
    <ScrollBody>{output}</ScrollBody>
  ) : (
    <EmptyState icon="eye-outline" title={t("labels.emptyPreview")} />
  );

  return (
    <Screen footer={<PrintButton items={list.items} isSheet={isSheet} onQueued={handleQueued} />}>
      <ScanListener onScan={handleScan} />
      <SplitView pane={pane}>
        <Toolbar>
          <Row>
            <SearchField
              isFlexible
              placeholder={t("labels.search")}
              value={search}
              onChangeText={setSearch}
              onSubmitEditing={(event) => handleScan(event.nativeEvent.text)}
            />
            <ScanButton onScan={handleScan} />
            <IconButton variant="secondary" {...pickerAction} />
          </Row>
          <PrinterProblem kind="label" />
        </Toolbar>
        {rows.length > 0 ? (
          <CardList items={rows} renderRow={renderRow} ListHeaderComponent={header} />
        ) : (
          emptyState
        )}
      </SplitView>
      {isPickerOpen && (
        <ProductChecklistSheet
          productIds={list.productIds}
          onChange={list.setProductIds}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedItem && (
        <CopiesSheet
          label={buildLabel(editedItem, formatters)}
          size={size}
          onSave={(copies) => list.setCopies(editedItem.id, copies)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}
