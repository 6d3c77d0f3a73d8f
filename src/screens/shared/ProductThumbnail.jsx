import Icon from "../../components/atoms/Icon/Icon";
import Stack from "../../components/atoms/Stack/Stack";
import { useRecord } from "../../hooks/useRegister";
import { useBackgroundStyles } from "../../theme";
import StoredImage from "./StoredImage";
import { useStyles } from "./styles";

/** The product's photo over its category's icon, which shows while the photo is unavailable. */
export default function ProductThumbnail({ product, iconSize = 22, style }) {
  const backgrounds = useBackgroundStyles();
  const styles = useStyles();
  const { icon = "pricetag", color = "brand" } = useRecord("categories", product.categoryId) ?? {};
  const tint = backgrounds[`${color}Tint`];
  return (
    <Stack align="center" justify="center" style={[style ?? styles.thumbnail, tint]}>
      <Icon name={`${icon}-outline`} size={iconSize} color={color} />
      {product.imageId && <StoredImage imageId={product.imageId} style={styles.photo} />}
    </Stack>
  );
}
