import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import StoredImage from "../../shared/StoredImage";

const ZOOM_FACTOR = 2.5;
const DEFAULT_ASPECT_RATIO = 3 / 4;

/** The pages of a delivery note, fitted to the width or enlarged. */
export default function NotePages({ imageIds }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Stack isFlexible gap="none" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Row justify="center" padding="xs">
        <Chip
          icon={isZoomed ? "contract-outline" : "expand-outline"}
          label={t(isZoomed ? "intakes.zoomOut" : "intakes.zoomIn")}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </Row>
      <ScrollView>
        <ScrollView horizontal>
          <Stack>
            {imageIds.map((imageId, index) => (
              <NotePage
                key={imageId}
                imageId={imageId}
                alt={t("capture.page", { number: index + 1 })}
                width={isZoomed ? width * ZOOM_FACTOR : width}
              />
            ))}
          </Stack>
        </ScrollView>
      </ScrollView>
    </Stack>
  );
}

function NotePage({ width, ...props }) {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const handleLoad = ({ source }) => setAspectRatio(source.width / source.height);
  return (
    <StoredImage
      contentFit="contain"
      style={{ width, aspectRatio }}
      onLoad={handleLoad}
      {...props}
    />
  );
}
