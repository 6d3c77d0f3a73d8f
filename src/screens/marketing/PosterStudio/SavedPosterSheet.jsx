import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Banner from "../../../components/molecules/Banner/Banner";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useNotices, useServices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useIsOnline } from "../../../hooks/useRegister";
import StoredImage from "../../shared/StoredImage";
import ActionTile from "../ActionTile";
import CopyText from "../CopyText";
import { usePosterExport } from "../usePosterExport";

// Keeps the actions of a tall poster in view.
const MIN_ASPECT_RATIO = 1.1;

export default function SavedPosterSheet({ poster, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useNotices();
  const isOffline = !useIsOnline();
  const actions = usePosterExport(poster);
  const { id: imageId, width, height } = poster.image;

  const [handleDelete, isDeleting] = useConfirmedAction(
    {
      title: t("posters.deletion.title"),
      message: t("posters.deletion.message"),
      confirmLabel: t("posters.deletion.confirm"),
    },
    async () => {
      await api.posters.deletePoster(poster.id);
      showToast(t("posters.deletion.done"));
      await onDeleted();
    },
  );

  return (
    <Sheet
      title={t(`posters.scenes.${poster.scene}.title`)}
      subtitle={isOffline ? t("common.needsInternet") : undefined}
      footer={<Button {...actions.share} isDisabled={isOffline} />}
      onClose={onClose}
    >
      {poster.hasMissingCharacters && (
        <Banner icon="text-outline" message={t("posters.missingCharacters")} />
      )}
      <StoredImage
        imageId={imageId}
        accessible
        accessibilityLabel={t("posters.imageLabel", { headline: poster.headline })}
        contentFit="contain"
        style={{ aspectRatio: Math.max(width / height, MIN_ASPECT_RATIO) }}
      />
      <Row align="stretch">
        <ActionTile {...actions.download} isDisabled={isOffline} />
        <ActionTile {...actions.print} isDisabled={isOffline} />
        <ActionTile
          icon="trash-outline"
          color="error"
          label={t("common.delete")}
          isBusy={isDeleting}
          isDisabled={isOffline}
          onPress={handleDelete}
        />
      </Row>
      <Card>
        <CopyText text={poster.copy} />
      </Card>
    </Sheet>
  );
}
