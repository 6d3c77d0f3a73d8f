import { useState } from "react";
import { useTranslation } from "react-i18next";

import Row from "../../../components/atoms/Row/Row";
import { useAction } from "../../../hooks/useAction";
import { useNotices, useServices } from "../../../hooks/useApp";
import ActionTile from "../ActionTile";

export default function PosterActions({ poster, exportActions, isDisabled }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useNotices();
  const [savedId, setSavedId] = useState(null);
  const isSaved = savedId === poster?.id;

  const [handleSave, isSaving] = useAction(async () => {
    await api.posters.savePoster(poster.id);
    setSavedId(poster.id);
    showToast(t("posters.saved"));
  });

  return (
    <Row align="stretch">
      <ActionTile
        icon={isSaved ? "bookmark" : "bookmark-outline"}
        label={t(isSaved ? "common.saved" : "common.save")}
        isBusy={isSaving}
        isDisabled={isDisabled}
        onPress={handleSave}
      />
      <ActionTile {...exportActions.download} isDisabled={isDisabled} />
      <ActionTile {...exportActions.print} isDisabled={isDisabled} />
    </Row>
  );
}
