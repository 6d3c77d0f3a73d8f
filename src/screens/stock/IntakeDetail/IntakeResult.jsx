import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Stack from "../../../components/atoms/Stack/Stack";
import AmountHero from "../../../components/molecules/AmountHero/AmountHero";
import CardList from "../../../components/molecules/CardList/CardList";
import { sumAmounts } from "../../../domain/money";
import { getIntakeLineAmount } from "../../../domain/stock/intakeLines";
import { useFormatters } from "../../../hooks/useFormatters";
import Screen from "../../shared/Screen";
import IntakeLineRow from "../IntakeEditor/IntakeLineRow";
import ReadableColumn from "../parts/ReadableColumn";
import LabelsButton from "./LabelsButton";

/** The screen that follows a confirmed intake of `lines`. */
export default function IntakeResult({ lines }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const total = sumAmounts(lines, getIntakeLineAmount);
  const lineCount = t("intakes.lineCount", { count: lines.length });
  const footer = (
    <>
      <LabelsButton lines={lines} />
      <Button label={t("common.done")} onPress={navigation.goBack} />
    </>
  );
  const hero = (
    <AmountHero
      label={t("intakes.added")}
      amount={total > 0 ? formatMoney(total) : lineCount}
      detail={total > 0 ? lineCount : ""}
    />
  );
  return (
    <Screen title={t("intakes.received")} footer={footer}>
      <ReadableColumn>
        <CardList
          items={lines}
          renderRow={(line) => <IntakeLineRow line={line} />}
          ListHeaderComponent={<Stack padding="sm">{hero}</Stack>}
        />
      </ReadableColumn>
    </Screen>
  );
}
