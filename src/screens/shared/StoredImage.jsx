import { Image } from "expo-image";
import { useMemo } from "react";

import { useServices } from "../../hooks/useApp";

/** One of the store's images on the server. Further props go to expo-image. */
export default function StoredImage({ imageId, alt = "", ...props }) {
  const { api } = useServices();
  const source = useMemo(() => api.images.getImageSource(imageId), [api, imageId]);
  return <Image source={source} recyclingKey={imageId} accessibilityLabel={alt} {...props} />;
}
