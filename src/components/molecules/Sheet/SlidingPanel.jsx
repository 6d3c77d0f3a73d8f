import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useMemo, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../../theme";
import { useStyles } from "./styles";

/** The phone form of a Sheet: as tall as its content, and dismissed by dragging its handle. */
export default function SlidingPanel({ isTall, onClose, children }) {
  const { sizes, motionDurationMs } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height);
  const animation = useMemo(() => ({ duration: motionDurationMs }), [motionDurationMs]);
  const maxHeight = availableHeight - insets.top - sizes.button;

  // `onClose` may keep the sheet mounted, as when the user declines to discard a form.
  async function handleDraggedDown() {
    await onClose();
    sheetRef.current?.expand();
  }

  return (
    <View
      style={styles.panelArea}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      {/* The library loses its position if its container shrinks before its content does. */}
      <View style={[styles.sheetContainer, { height: availableHeight }]}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // An unclipped container cannot be scrolled by a field that takes the focus early.
          detached
          enablePanDownToClose
          enableOverDrag={false}
          enableContentPanningGesture={false}
          animationConfigs={animation}
          backgroundComponent={PanelBackground}
          handleComponent={PanelHandle}
          onClose={handleDraggedDown}
        >
          <BottomSheetView>
            <View
              style={{
                maxHeight,
                height: isTall ? maxHeight : "auto",
                paddingBottom: insets.bottom,
              }}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </View>
  );
}

// The library's own background and handle announce themselves in English.
function PanelBackground({ style }) {
  return <View style={[style, useStyles().panelBackground]} />;
}

function PanelHandle() {
  return <View style={useStyles().handle} />;
}
