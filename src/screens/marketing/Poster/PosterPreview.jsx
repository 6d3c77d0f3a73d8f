import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useLayout } from "../../../theme";
import StoredImage from "../../shared/StoredImage";
import GeneratedContent from "../GeneratedContent";
import { SCENES } from "../scenes";
import { useStyles } from "../styles";

// Of the window's height; it leaves the row of actions in view on a phone.
const MAX_HEIGHT_SHARE = 0.6;

export default function PosterPreview({ scene, query }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  const minHeight = Math.min(width / SCENES[scene].aspectRatio, height * MAX_HEIGHT_SHARE);
  return (
    <View
      style={[
        styles.previewFrame,
        !query.data && styles.emptyPreviewFrame,
        isWide ? styles.widePreviewFrame : { minHeight },
      ]}
    >
      <GeneratedContent query={query} progressMessage={t("posters.generating")}>
        {(poster) => (
          <StoredImage
            imageId={poster.image.id}
            accessible
            accessibilityLabel={t("posters.imageLabel", { headline: poster.headline })}
            contentFit="contain"
            style={styles.fill}
          />
        )}
      </GeneratedContent>
    </View>
  );
}
