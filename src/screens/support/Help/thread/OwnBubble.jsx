import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../../../../components/atoms/AppText/AppText";
import Icon from "../../../../components/atoms/Icon/Icon";
import Row from "../../../../components/atoms/Row/Row";
import Touchable from "../../../../components/atoms/Touchable/Touchable";
import Sheet from "../../../../components/molecules/Sheet/Sheet";
import StoredImage from "../../../shared/StoredImage";
import DeviceDetailsSheet from "../DeviceDetailsSheet";
import { getPhotoUri } from "../photos";
import BubbleLink from "./BubbleLink";
import { useStyles } from "./styles";

/** The staff member's message. It has a `photo` until it is sent, and then an `imageId`. */
export default function OwnBubble({ message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const { text, rating, deviceDetails } = message;

  return (
    <View style={[styles.bubble, styles.ownBubble]}>
      {Boolean(message.photo || message.imageId) && (
        <Touchable aria-label={t("support.viewPhoto")} onPress={() => setSheetName("photo")}>
          <MessagePhoto message={message} style={styles.photo} />
        </Touchable>
      )}
      {Boolean(rating) && (
        <Row gap="xs">
          <Icon name="star" size={16} color="onBrand" />
          <AppText variant="strong" color="onBrand">
            {t("support.rated", { rating })}
          </AppText>
        </Row>
      )}
      {Boolean(text) && (
        <AppText selectable color="onBrand">
          {text}
        </AppText>
      )}
      {deviceDetails && (
        <BubbleLink
          icon="phone-portrait-outline"
          label={t("deviceDetails.title")}
          onPress={() => setSheetName("details")}
        />
      )}
      {sheetName === "details" && (
        <DeviceDetailsSheet details={deviceDetails} onClose={closeSheet} />
      )}
      {sheetName === "photo" && (
        <Sheet isTall title={t("support.photo")} onClose={closeSheet}>
          <MessagePhoto message={message} contentFit="contain" style={styles.fullPhoto} />
        </Sheet>
      )}
    </View>
  );
}

function MessagePhoto({ message, ...props }) {
  if (message.imageId) return <StoredImage imageId={message.imageId} {...props} />;
  return <Image source={getPhotoUri(message.photo)} accessibilityLabel="" {...props} />;
}
