import { View } from "react-native";

import { useStyles } from "../styles";

/** Keeps a list and its toolbar at a readable width on a wide layout. */
export default function ReadableColumn({ children }) {
  const styles = useStyles();
  return <View style={styles.column}>{children}</View>;
}
