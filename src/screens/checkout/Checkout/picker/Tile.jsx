import { View } from "react-native";

import AppText from "../../../../components/atoms/AppText/AppText";
import Icon from "../../../../components/atoms/Icon/Icon";
import Row from "../../../../components/atoms/Row/Row";
import Stack from "../../../../components/atoms/Stack/Stack";
import Touchable from "../../../../components/atoms/Touchable/Touchable";
import { countItems } from "../../../../domain/cart";
import { getLowestPrice } from "../../../../domain/products";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useCartState, useRecord } from "../../../../hooks/useRegister";
import { useLayout } from "../../../../theme";
import ProductThumbnail from "../../../shared/ProductThumbnail";
import { useStyles } from "./styles";

export function ProductTile({ product, onPress }) {
  const { isWide } = useLayout();
  const styles = useStyles();
  const { formatMoney, formatUnit } = useFormatters();
  const category = useRecord("categories", product.categoryId);
  return (
    <Touchable style={styles.tile} onPress={onPress}>
      <ProductThumbnail
        product={product}
        iconSize={isWide ? 38 : 28}
        style={isWide ? styles.widePicture : styles.picture}
      />
      <Stack gap="xxs" padding="md">
        <AppText variant="strong" numberOfLines={2}>
          {product.name}
        </AppText>
        <Row>
          <AppText isFlexible variant="caption" color="secondary" numberOfLines={1}>
            {category?.name}
          </AppText>
          <AppText variant="strong" isNumeric>
            {formatMoney(getLowestPrice(product))}
            {product.weighed && (
              <AppText
                variant="caption"
                color="secondary"
              >{`/${formatUnit(product.mainUnit)}`}</AppText>
            )}
          </AppText>
        </Row>
      </Stack>
      {!isWide && <CartCountBadge productId={product.id} />}
    </Touchable>
  );
}

/** Confirms a tap on a phone, where the tiles hide the cart. */
function CartCountBadge({ productId }) {
  const styles = useStyles();
  const qty = useCartState(({ cart }) =>
    countItems(cart.lines.filter((line) => line.productId === productId)),
  );
  if (qty === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="micro" color="onBrand" isNumeric>{`× ${qty}`}</AppText>
    </View>
  );
}

export function ActionTile({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.tile, styles.actionTile]} onPress={onPress}>
      <Icon name={icon} size={28} color="secondary" />
      <AppText variant="strong" color="secondary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}
