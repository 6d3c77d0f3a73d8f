import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import Icon from "../../atoms/Icon/Icon";
import { useStyles } from "./styles";

/** Calls `onRemove` on a swipe to the left. The row must also offer a button for the same. */
export default function SwipeToRemove({ onRemove, children }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);

  function handleOpen() {
    // A recycling list reuses this view for another row.
    swipeableRef.current.reset();
    onRemove();
  }

  const renderAction = () => (
    <View style={styles.action}>
      <Icon name="trash-outline" color="error" />
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}
