import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "../../atoms/Card/Card";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import { useStyles } from "./styles";

/** The shape of a card of ListRows, while they load. */
export default function SkeletonList({ rowCount = 6, padding = "lg" }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack padding={padding} accessible role="progressbar" aria-label={t("common.loading")}>
      <Card isList>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" padding="md">
            <View style={[styles.shape, styles.tile]} />
            <Stack isFlexible gap="sm">
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Stack>
            <View style={[styles.shape, styles.value]} />
          </Row>
        ))}
      </Card>
    </Stack>
  );
}
