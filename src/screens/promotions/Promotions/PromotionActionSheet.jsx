import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { getEndingFields } from "../../../domain/promotions";
import { useAction } from "../../../hooks/useAction";
import { useNotices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useRegister } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import PromotionRow from "./PromotionRow";

export default function PromotionActionSheet({ promotion, onClose }) {
  const { id, status } = promotion;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const register = useRegister();
  const { showToast } = useNotices();
  const isPublishable =
    status === "draft" && Date.parse(promotion.endsAt) > register.engine.getTime();

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  async function applyChange(type, fields, toastKey) {
    await enqueueOperation(register, type, { id, ...fields });
    showToast(t(toastKey));
    onClose();
  }

  const buildDialog = (name) => ({
    title: t(`promotions.${name}.title`),
    message: t(`promotions.${name}.message`),
    confirmLabel: t(`promotions.${name}.confirm`),
  });
  const [handlePublish] = useAction(() =>
    applyChange("promotion.save", { status: "active" }, "promotions.published"),
  );
  const [handleEnd] = useConfirmedAction(buildDialog("end"), () =>
    applyChange(
      "promotion.save",
      getEndingFields(promotion, register.engine.getTime(), register.getStore().timeZone),
      "promotions.end.done",
    ),
  );
  const [handleDelete] = useConfirmedAction(buildDialog("deletion"), () =>
    applyChange("promotion.delete", {}, "promotions.deletion.done"),
  );

  return (
    <Sheet
      title={t("routes.PromotionEdit")}
      footer={isPublishable && <Button label={t("promotions.publish")} onPress={handlePublish} />}
      onClose={onClose}
    >
      <Card isList>
        <PromotionRow promotion={promotion} />
      </Card>
      <Card isList>
        {status !== "ended" && (
          <ListRow
            icon="create-outline"
            title={t("common.edit")}
            onPress={() => openScreen("PromotionEdit", { promotionId: id })}
          />
        )}
        <ListRow
          icon="copy-outline"
          title={t("promotions.duplicate")}
          onPress={() => openScreen("PromotionEdit", { sourceId: id })}
        />
        {status !== "ended" && (
          <ListRow
            icon="color-palette-outline"
            title={t("promotions.makePoster")}
            onPress={() => openScreen("Poster", { scene: "campaign", promotionId: id })}
          />
        )}
        {status === "active" && (
          <ListRow
            icon="stop-circle-outline"
            tone="error"
            title={t("promotions.end.action")}
            onPress={handleEnd}
          />
        )}
        {(status === "draft" || status === "scheduled") && (
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t("common.delete")}
            onPress={handleDelete}
          />
        )}
      </Card>
    </Sheet>
  );
}
