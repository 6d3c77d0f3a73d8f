import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../../components/atoms/Card/Card";
import IconButton from "../../../../components/atoms/IconButton/IconButton";
import ListRow from "../../../../components/molecules/ListRow/ListRow";
import Sheet from "../../../../components/molecules/Sheet/Sheet";
import { AppError } from "../../../../domain/errors";
import { useImagePicker } from "../../../../hooks/useImagePicker";
import { encodePhoto } from "../photos";

export default function PhotoButton({ onPhoto, onError }) {
  const { t } = useTranslation();
  const { takePhoto, choosePhotos } = useImagePicker();
  const [isOpen, setIsOpen] = useState(false);

  async function addPhoto(pickAssets) {
    try {
      const [asset] = await pickAssets();
      if (asset) onPhoto(await encodePhoto(asset));
    } catch (cause) {
      const decodeError = new AppError("invalid_image", "file is not a readable image", { cause });
      onError(cause instanceof AppError ? cause : decodeError);
    } finally {
      // iOS cannot present the picker while a modal closes, so the sheet stays until here.
      setIsOpen(false);
    }
  }

  return (
    <>
      <IconButton
        icon="image-outline"
        size={26}
        label={t("support.addPhoto")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("support.addPhoto")} onClose={() => setIsOpen(false)}>
          <Card isList>
            <ListRow
              icon="camera-outline"
              title={t("photos.take")}
              onPress={() => addPhoto(takePhoto)}
            />
            <ListRow
              icon="images-outline"
              title={t("photos.choose")}
              onPress={() => addPhoto(choosePhotos)}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}
