import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { useTranslation } from "react-i18next";

import { AppError } from "../domain/errors";
import { useNotices } from "./useApp";

// `server/awning/limits.py` enforces the same value.
const MAX_IMAGE_MEGABYTES = 15;
// "compatible" makes iOS convert HEIC, which the server does not decode, to JPEG.
const PICKER_OPTIONS = { quality: 0.8, preferredAssetRepresentationMode: "compatible" };

/**
 * Returns `takePhoto(options)` and `choosePhotos(options)`, which take expo-image-picker's options
 * and resolve to a list of assets that is empty when the user cancels. When the camera is denied,
 * `takePhoto` offers the gallery. Both reject for a file above the upload limit.
 */
export function useImagePicker() {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotices();

  async function choosePhotos(options) {
    return listPickedAssets(await launchImageLibraryAsync({ ...PICKER_OPTIONS, ...options }));
  }

  async function takePhoto(options) {
    if ((await requestCameraPermissionsAsync()).granted) {
      return listPickedAssets(await launchCameraAsync({ ...PICKER_OPTIONS, ...options }));
    }
    const isGalleryChosen = await requestConfirmation({
      title: t("photos.deniedTitle"),
      message: t("photos.deniedMessage"),
      confirmLabel: t("photos.choose"),
    });
    return isGalleryChosen ? choosePhotos(options) : [];
  }

  return { takePhoto, choosePhotos };
}

/** Returns the assets of an image or document picker's `result`, after checking their sizes. */
export function listPickedAssets(result) {
  const assets = result.assets ?? [];
  if (assets.some((asset) => (asset.fileSize ?? asset.size) > MAX_IMAGE_MEGABYTES * 2 ** 20)) {
    throw new AppError("body_too_large", `file exceeds maxMegabytes=${MAX_IMAGE_MEGABYTES}`, {
      details: { maxMegabytes: MAX_IMAGE_MEGABYTES },
    });
  }
  return assets;
}
