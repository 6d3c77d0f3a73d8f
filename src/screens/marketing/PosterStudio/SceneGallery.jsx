import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../hooks/useApp";
import { useServerQuery } from "../../../hooks/useServerQuery";
import QueryContent from "../../shared/QueryContent";
import { SCENES } from "../scenes";
import { useStyles } from "../styles";
import ThumbnailGrid from "./ThumbnailGrid";

const PREVIEW_STALE_TIME_MS = 10 * 60_000;

export default function SceneGallery() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const styles = useStyles();
  const query = useServerQuery({
    queryKey: ["scenePreviews", i18n.language],
    queryFn: () => api.posters.listScenePreviews(i18n.language),
    staleTime: PREVIEW_STALE_TIME_MS,
  });

  function renderGrid(previews) {
    const items = Object.keys(SCENES).map((scene) => {
      const uri = previews.find((preview) => preview.scene === scene)?.previewUri;
      return {
        id: scene,
        title: t(`posters.scenes.${scene}.title`),
        subtitle: t(`posters.scenes.${scene}.format`),
        image: uri && (
          <Image source={{ uri }} accessibilityLabel="" contentFit="contain" style={styles.fill} />
        ),
        onPress: () => navigation.navigate("Poster", { scene }),
      };
    });
    return <ThumbnailGrid items={items} />;
  }

  return (
    <QueryContent query={query} skeleton={renderGrid([])}>
      {renderGrid}
    </QueryContent>
  );
}
