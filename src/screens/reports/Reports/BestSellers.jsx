import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Stack from "../../../components/atoms/Stack/Stack";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { describeFigures, getRowTitle } from "../breakdowns";
import Caption from "../parts/Caption";

const ROW_COUNT = 3;

export default function BestSellers({ rows, onSeeAll }) {
  const context = useLayoutContext();
  const { t, formatters } = context;
  return (
    <Card isList>
      <ListRow
        title={t("reports.product.title")}
        trailing={
          <AppText variant="label" color="brand">
            {t("reports.seeAll")}
          </AppText>
        }
        onPress={onSeeAll}
      />
      {rows.slice(0, ROW_COUNT).map((row, index) => (
        <ListRow
          key={String(row.id)}
          leading={<IconTile text={String(index + 1)} />}
          title={getRowTitle(context, "product", row)}
          subtitle={describeFigures(context, row, ["qty"])}
          value={formatters.formatMoney(row.netSales)}
        />
      ))}
      {rows.length === 0 && (
        <Stack padding="lg">
          <Caption text={t("reports.noSales")} />
        </Stack>
      )}
    </Card>
  );
}
