import { useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { useServices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import QueryContent from "../../shared/QueryContent";
import StoredImage from "../../shared/StoredImage";
import { useStyles } from "../styles";
import SavedPosterSheet from "./SavedPosterSheet";
import ThumbnailGrid from "./ThumbnailGrid";

export default function SavedPosters({ onCreate }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const [openedId, setOpenedId] = useState(null);
  const {
    query,
    items: posters,
    loadMore,
  } = usePagedQuery({
    queryKey: ["savedPosters"],
    fetchPage: api.posters.listSavedPosters,
  });
  const openedPoster = posters.find((poster) => poster.id === openedId);

  const items = posters.map((poster) => ({
    id: poster.id,
    title: poster.headline,
    subtitle: formatDate(poster.createdAt),
    image: <StoredImage imageId={poster.image.id} contentFit="contain" style={styles.fill} />,
    onPress: () => setOpenedId(poster.id),
  }));
  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title={t("posters.emptyTitle")}
      message={t("posters.emptyMessage")}
      action={{ label: t("posters.emptyAction"), onPress: onCreate }}
    />
  );

  return (
    <>
      <QueryContent query={query}>
        {() =>
          items.length > 0 ? <ThumbnailGrid items={items} onEndReached={loadMore} /> : emptyState
        }
      </QueryContent>
      {openedPoster && (
        <SavedPosterSheet
          poster={openedPoster}
          onDeleted={query.refetch}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}
