import { View } from "react-native";

import { useLayout } from "../../../theme";
import { useStyles } from "./styles";

/** Shows `pane` beside the children on a wide layout, and the children alone on a phone. */
export default function SplitView({ pane, children }) {
  const { isWide } = useLayout();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.main}>{children}</View>
      {isWide && <View style={styles.pane}>{pane}</View>}
    </View>
  );
}
