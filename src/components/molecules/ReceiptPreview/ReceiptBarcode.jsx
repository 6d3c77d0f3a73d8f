import Svg, { Path } from "react-native-svg";

import {
  buildBarcodePath,
  createBarcodeSymbol,
  getBarcodeWidth,
} from "../../../hardware/printers/barcodeSymbol";
import { useTheme } from "../../../theme";
import { useStyles } from "./styles";

const HEIGHT = 44;

export default function ReceiptBarcode({ text }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const symbol = createBarcodeSymbol(text);
  if (!symbol) return null;
  return (
    <Svg width={getBarcodeWidth(symbol)} height={HEIGHT} style={styles.barcode} aria-hidden>
      <Path d={buildBarcodePath(symbol, { height: HEIGHT })} fill={colors.ink} />
    </Svg>
  );
}
