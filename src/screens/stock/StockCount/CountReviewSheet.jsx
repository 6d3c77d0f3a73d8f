import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Stack from "../../../components/atoms/Stack/Stack";
import Banner from "../../../components/molecules/Banner/Banner";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { multiplyAmount, sumAmounts } from "../../../domain/money";
import {
  buildCountPayload,
  getCountDifference,
  listSkippedVariants,
} from "../../../domain/stock/counts";
import { useAction } from "../../../hooks/useAction";
import { useNotices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection, useIsOnline, useRegister } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import { useUnitCosts } from "../parts/useUnitCosts";
import CountRow from "./CountRow";

/** Lists a count's differences with their value at cost, and confirms the count. */
export default function CountReviewSheet({ items, onAddEntries, onConfirm, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const register = useRegister();
  const isOnline = useIsOnline();
  const { showToast } = useNotices();
  const { formatMoney, formatQuantity } = useFormatters();
  const stockLevels = useCollection("stockLevels");
  const differingItems = items.filter((item) => getCountDifference(item, stockLevels));
  const skippedVariants = listSkippedVariants(items, useCollection("products"), stockLevels);
  const costs = useUnitCosts(differingItems);

  function getValue(item) {
    const cost = costs.get(item.productId) ?? null;
    return cost === null ? null : multiplyAmount(cost, getCountDifference(item, stockLevels));
  }
  const values = differingItems.map(getValue);
  const knownValues = values.filter((value) => value !== null);

  const [handleConfirm, isConfirming] = useAction(async () => {
    await enqueueOperation(register, "stock.count", buildCountPayload(items, stockLevels));
    onConfirm();
    showToast(t("counts.saved", { count: items.length }));
    navigation.goBack();
  });

  const footer = (
    <Stack gap="sm">
      {knownValues.length > 0 && (
        <SummaryRow
          variant="strong"
          label={t("counts.netValue")}
          value={formatMoney(sumAmounts(knownValues))}
        />
      )}
      <Button label={t("counts.confirm")} isBusy={isConfirming} onPress={handleConfirm} />
    </Stack>
  );
  return (
    <Sheet
      title={t("counts.differences", { count: differingItems.length })}
      subtitle={t("counts.scope", { count: items.length })}
      footer={footer}
      onClose={onClose}
    >
      {skippedVariants.length > 0 && (
        <Banner
          message={t("counts.skipped", { count: skippedVariants.length })}
          action={{
            label: t("counts.countAsZero"),
            onPress: () => onAddEntries(skippedVariants.map((entry) => ({ ...entry, qty: 0 }))),
          }}
        />
      )}
      {values.includes(null) && (
        <Banner tone="info" message={t(isOnline ? "counts.costUnknown" : "counts.costOffline")} />
      )}
      {differingItems.length === 0 ? (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t("counts.noDifferences")}
        />
      ) : (
        <Card isList>
          {differingItems.map((item, index) => (
            <CountRow
              key={item.id}
              item={item}
              subtitle={t("counts.counted", {
                qty: formatQuantity(item.qty, item.product.mainUnit),
              })}
              value={values[index] === null ? null : formatMoney(values[index])}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
