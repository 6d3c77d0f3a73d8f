import { Children, Fragment } from "react";
import { View } from "react-native";

import Divider from "../Divider/Divider";
import Stack from "../Stack/Stack";
import { useStyles } from "./styles";

/** A padded Stack on a card. With `isList`, the children are unpadded rows between dividers. */
export default function Card({ isList = false, style, children, ...props }) {
  const styles = useStyles();
  if (!isList) {
    return (
      <Stack padding="lg" style={[styles.card, style]} {...props}>
        {children}
      </Stack>
    );
  }
  return (
    <View style={[styles.card, styles.list, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
