import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import Stack from "../../../components/atoms/Stack/Stack";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { sumAmounts } from "../../../domain/money";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import { useRouteNames } from "../../../hooks/useRouteNames";
import VariantRow from "../parts/VariantRow";
import { useStyles } from "../styles";

export default function SlowMovingList({ alerts, listProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const canPromote = useRouteNames().includes("PromotionEdit");
  const { formatMoney, formatStock } = useFormatters();
  const { slowMovingDays } = useStoreSettings();

  if (alerts.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t("alerts.noSlowTitle")}
        message={t("alerts.noSlowMessage", { count: slowMovingDays })}
      />
    );
  }

  const productIds = [...new Set(alerts.map((alert) => alert.productId))];
  const header = (
    <View style={styles.listHeader}>
      <Card>
        <Stack gap="none">
          <AppText variant="caption" color="secondary">
            {t("alerts.tiedUp")}
          </AppText>
          <AppText variant="headline" isNumeric>
            {formatMoney(sumAmounts(alerts, (alert) => alert.stockValue ?? 0))}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t("alerts.slowMessage", { count: slowMovingDays })}
          </AppText>
        </Stack>
        {canPromote && (
          <Button
            isCompact
            icon="pricetags-outline"
            label={t("alerts.createPromotion")}
            onPress={() => navigation.navigate("PromotionEdit", { productIds })}
          />
        )}
      </Card>
    </View>
  );
  const renderRow = ({ id, product, stockQty, stockValue, idleDays }) => (
    <VariantRow
      product={product}
      variantId={id}
      subtitle={formatStock(product, stockQty)}
      value={stockValue === null ? null : formatMoney(stockValue)}
      badge={<Pill tone="info" label={t("alerts.idleDays", { count: idleDays })} />}
      onPress={() => navigation.navigate("StockRecords", { variantId: id })}
    />
  );
  return (
    <CardList items={alerts} renderRow={renderRow} ListHeaderComponent={header} {...listProps} />
  );
}
