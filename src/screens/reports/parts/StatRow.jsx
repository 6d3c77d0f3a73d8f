import { View } from "react-native";

import Row from "../../../components/atoms/Row/Row";
import StatTile from "../../../components/molecules/StatTile/StatTile";
import { useStyles } from "./styles";

/** Lays out `stats`, the props of StatTiles. A long amount widens its tile, and the row wraps. */
export default function StatRow({ stats }) {
  const styles = useStyles();
  return (
    <Row isWrapping align="stretch">
      {stats.map((stat) => (
        <View key={stat.label} style={styles.stat}>
          <StatTile {...stat} />
        </View>
      ))}
    </Row>
  );
}
