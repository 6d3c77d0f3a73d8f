import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Icon from "../../../components/atoms/Icon/Icon";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../hooks/useApp";
import { useImagePicker } from "../../../hooks/useImagePicker";
import { useIsOnline } from "../../../hooks/useRegister";
import StoredImage from "../../shared/StoredImage";
import { useStyles } from "./styles";

const SQUARE_CROP = { allowsEditing: true, aspect: [1, 1] };

/** `value` is an image id or null. The sheet stays open until the upload ends. */
export default function PhotoField({ value, onChange }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { takePhoto, choosePhotos } = useImagePicker();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  function changePhoto(imageId) {
    onChange(imageId);
    setIsOpen(false);
  }
  async function uploadPhoto(pickPhotos) {
    const [asset] = await pickPhotos(SQUARE_CROP);
    if (asset) changePhoto((await api.images.uploadImage(asset)).id);
  }
  const [handleTake, isTaking] = useAction(() => uploadPhoto(takePhoto));
  const [handleChoose, isChoosing] = useAction(() => uploadPhoto(choosePhotos));

  return (
    <>
      <Touchable
        aria-label={t("products.photo")}
        style={styles.photo}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="camera-outline" size={28} color="brand" />
        {value && <StoredImage imageId={value} style={styles.image} />}
      </Touchable>
      {isOpen && (
        <Sheet
          title={t("products.photo")}
          subtitle={!isOnline && t("common.needsInternet")}
          onClose={() => setIsOpen(false)}
        >
          <Button
            icon="camera-outline"
            label={t("photos.take")}
            isBusy={isTaking}
            isDisabled={!isOnline}
            onPress={handleTake}
          />
          <Button
            variant="secondary"
            icon="images-outline"
            label={t("photos.choose")}
            isBusy={isChoosing}
            isDisabled={!isOnline}
            onPress={handleChoose}
          />
          {value && (
            <Button
              variant="danger"
              label={t("products.removePhoto")}
              onPress={() => changePhoto(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
