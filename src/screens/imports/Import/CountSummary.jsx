import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import { useFormatters } from "../../../hooks/useFormatters";

const COUNT_COLORS = {
  newCount: "success",
  updatedCount: "brand",
  unchangedCount: "text",
  skippedRowCount: "error",
};

export default function CountSummary({ report }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card>
      <Row isWrapping justify="space-around">
        {Object.entries(COUNT_COLORS).map(([name, color]) => (
          <Stack key={name} accessible gap="none" align="center">
            <AppText isNumeric variant="figure" color={report[name] > 0 ? color : "secondary"}>
              {formatNumber(report[name])}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t(`imports.counts.${name}`)}
            </AppText>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
