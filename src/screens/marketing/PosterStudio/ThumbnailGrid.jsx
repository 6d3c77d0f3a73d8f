import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Stack from "../../../components/atoms/Stack/Stack";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { useLayout } from "../../../theme";
import { useStyles } from "../styles";

/** Each of `items` is `{id, title, subtitle, image, onPress}`. Further props go to FlashList. */
export default function ThumbnailGrid({ items, ...props }) {
  const { isWide } = useLayout();
  const styles = useStyles();

  const renderItem = ({ item }) => (
    <Touchable style={styles.gridCell} onPress={item.onPress}>
      <Card gap="none" padding="xs" style={styles.gridCard}>
        <View style={[styles.previewFrame, styles.thumbnail]}>{item.image}</View>
        <Stack gap="xxs" padding="sm">
          <AppText variant="strong" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {item.subtitle}
          </AppText>
        </Stack>
      </Card>
    </Touchable>
  );

  return (
    <FlashList
      data={items}
      numColumns={isWide ? 4 : 2}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      contentContainerStyle={styles.grid}
      {...props}
    />
  );
}
