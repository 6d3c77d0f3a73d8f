import { Fragment } from "react";
import { View } from "react-native";

import AppText from "../../atoms/AppText/AppText";
import Card from "../../atoms/Card/Card";
import SummaryRow from "../SummaryRow/SummaryRow";
import ReceiptBarcode from "./ReceiptBarcode";
import { useStyles } from "./styles";

/** Shows the `rows` of a receipt layout as they look on paper. */
export default function ReceiptPreview({ rows }) {
  const styles = useStyles();

  function renderRow(row, index) {
    const variant = row.isEmphasized ? "heading" : "caption";
    if (row.type === "rule") return <View key={index} style={styles.rule} />;
    if (row.type === "pair") {
      return (
        <SummaryRow key={index} variant={variant} color="ink" label={row.label} value={row.value} />
      );
    }
    return (
      <Fragment key={index}>
        {row.type === "barcode" && <ReceiptBarcode text={row.text} />}
        <AppText variant={variant} color="ink" align={row.align}>
          {row.text}
        </AppText>
      </Fragment>
    );
  }

  return (
    <Card gap="xxs" padding="xl" style={styles.paper}>
      {rows.map(renderRow)}
    </Card>
  );
}
