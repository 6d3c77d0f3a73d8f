import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.6;

/** Returns a picker's asset as a Base64 JPEG that is small enough to wait in the outbox. */
export async function encodePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true };
  return (await image.saveAsync(options)).base64;
}

export function getPhotoUri(photo) {
  return `data:image/jpeg;base64,${photo}`;
}
