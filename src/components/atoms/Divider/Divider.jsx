import { View } from "react-native";

import { useStyles } from "./styles";

export default function Divider() {
  return <View style={useStyles().divider} />;
}
