import { postFiles } from "./uploads";

/** @typedef {import("./client").Schemas} Schemas */

export function createImagesApi(client) {
  return {
    /** @type {(asset: import("expo-image-picker").ImagePickerAsset) => Promise<Schemas["Image"]>} */
    uploadImage: (asset) => postFiles(client, "/images", { assets: [asset] }),
    /** @type {(imageId: string) => import("expo-image").ImageSource} */
    getImageSource: (imageId) => ({
      uri: `${client.defaults.baseURL}/images/${imageId}`,
      headers: { Authorization: client.defaults.headers.common.Authorization },
    }),
  };
}
