import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import OptionSheet from "../../../components/molecules/OptionSheet/OptionSheet";
import { PRODUCT_ORDERS } from "../../../domain/productOrders";
import { usePermission } from "../../../hooks/useRegister";
import { useRouteNames } from "../../../hooks/useRouteNames";
import ActionSheet from "../ActionSheet";
import { useStyles } from "./styles";

const LINK_ICONS = {
  Categories: "albums-outline",
  Import: "download-outline",
  Export: "share-outline",
};

/** The row above the products: their order, selection mode, and links to the related screens. */
export default function ListActions({ list, selectedIds, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeNames = useRouteNames();
  const styles = useStyles();
  const canEdit = usePermission("manageStock");
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function getSelectionAction() {
    if (!selectedIds) return { label: t("products.select"), onPress: () => onSelect(new Set()) };
    const ids = list.matches.map((product) => product.id);
    return ids.every((id) => selectedIds.has(id))
      ? { label: t("products.selectNone"), onPress: () => onSelect(new Set()) }
      : {
          label: t("products.selectAll"),
          onPress: () => onSelect(new Set([...selectedIds, ...ids])),
        };
  }

  const links = Object.entries(LINK_ICONS)
    .filter(([name]) => routeNames.includes(name))
    .map(([name, icon]) => ({
      icon,
      title: t(`routes.${name}`),
      onPress: () => navigation.navigate(name),
    }));

  return (
    <Row justify="space-between" style={styles.listActions}>
      <TextAction
        icon="swap-vertical"
        label={t(`products.orders.${list.order}`)}
        onPress={() => setSheetName("order")}
      />
      {canEdit && (
        <Row gap="xs">
          <TextAction icon="checkmark-circle-outline" {...getSelectionAction()} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t("products.more")}
            onPress={() => setSheetName("links")}
          />
        </Row>
      )}
      {sheetName === "order" && (
        <OptionSheet
          title={t("products.sortBy")}
          options={PRODUCT_ORDERS.map((value) => ({ value, label: t(`products.orders.${value}`) }))}
          value={list.order}
          onChange={list.setOrder}
          onClose={closeSheet}
        />
      )}
      {sheetName === "links" && (
        <ActionSheet title={t("routes.Products")} actions={links} onClose={closeSheet} />
      )}
    </Row>
  );
}

function TextAction({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.textAction} onPress={onPress}>
      <Icon name={icon} size={16} color="brand" />
      <AppText variant="label" color="brand" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}
