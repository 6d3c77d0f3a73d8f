import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { MAX_LINES } from "../../../domain/limits";
import { useAction } from "../../../hooks/useAction";
import { useNotices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsOnline, useStoreSettings } from "../../../hooks/useRegister";
import VariantRow from "../parts/VariantRow";
import { usePurchaseItems } from "../PurchaseLists/usePurchaseItems";
import { useStyles } from "../styles";
import RestockSheet from "./RestockSheet";

export default function RestockList({ alerts, salesWindowDays, listProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { showToast } = useNotices();
  const { formatStock } = useFormatters();
  const { leadDays, coverDays } = useStoreSettings();
  const { query, saveItems } = usePurchaseItems();
  const [openAlert, setOpenAlert] = useState(null);
  const listedIds = new Set(query.data?.map((item) => item.id));
  const newAlerts = alerts.filter((alert) => !listedIds.has(alert.id)).slice(0, MAX_LINES);

  const [acceptAlerts, isAccepting] = useAction(async (acceptedAlerts) => {
    await saveItems(
      acceptedAlerts.map(({ id, supplierId, suggestedQty }) => ({
        id,
        supplierId,
        qty: suggestedQty,
      })),
    );
    setOpenAlert(null);
    showToast(t("alerts.added", { count: acceptedAlerts.length }));
  });

  if (alerts.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t("alerts.noRestockTitle")}
        message={t("alerts.noRestockMessage")}
      />
    );
  }

  const header = (
    <View style={styles.listHeader}>
      <Card>
        <Stack gap="none">
          <AppText variant="title">{t("alerts.restockTitle", { count: alerts.length })}</AppText>
          <AppText variant="caption" color="secondary">
            {t("alerts.restockMessage", { count: leadDays + coverDays })}
          </AppText>
        </Stack>
        <Row>
          {newAlerts.length > 0 && (
            <Button
              isCompact
              isFlexible
              label={t(isOnline ? "alerts.addAll" : "common.needsInternet")}
              isDisabled={!isOnline}
              isBusy={isAccepting}
              onPress={() => acceptAlerts(newAlerts)}
            />
          )}
          <Button
            isCompact
            isFlexible
            variant="secondary"
            label={t("routes.PurchaseLists")}
            onPress={() => navigation.navigate("PurchaseLists")}
          />
        </Row>
      </Card>
    </View>
  );
  const renderRow = (alert) => (
    <VariantRow
      product={alert.product}
      variantId={alert.id}
      subtitle={
        alert.stockQty > 0
          ? t("alerts.left", { qty: formatStock(alert.product, alert.stockQty) })
          : t("stock.outOfStock")
      }
      badge={
        listedIds.has(alert.id) ? (
          <Pill tone="success" icon="checkmark" label={t("alerts.listed")} />
        ) : (
          <Pill
            tone="warning"
            label={t("alerts.order", { qty: formatStock(alert.product, alert.suggestedQty) })}
          />
        )
      }
      onPress={() => setOpenAlert(alert)}
    />
  );
  return (
    <>
      <CardList items={alerts} renderRow={renderRow} ListHeaderComponent={header} {...listProps} />
      {openAlert && (
        <RestockSheet
          alert={openAlert}
          salesWindowDays={salesWindowDays}
          footer={
            !listedIds.has(openAlert.id) && (
              <Button
                label={t(isOnline ? "alerts.add" : "common.needsInternet")}
                isDisabled={!isOnline}
                isBusy={isAccepting}
                onPress={() => acceptAlerts([openAlert])}
              />
            )
          }
          onClose={() => setOpenAlert(null)}
        />
      )}
    </>
  );
}
