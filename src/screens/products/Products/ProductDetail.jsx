import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { getUnitPrice, getVariantLabel, listActiveVariants } from "../../../domain/products";
import { listActiveUnits } from "../../../domain/units";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePermission } from "../../../hooks/useRegister";
import ProductRow from "../../shared/ProductRow";
import StockPill from "../../shared/StockPill";
import { useProductLinks } from "../useProductLinks";

export function ProductSheet({ product, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("products.details")} onClose={onClose}>
      <ProductDetail product={product} />
    </Sheet>
  );
}

export function ProductPane({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = usePermission("manageStock");
  const links = useProductLinks(product, navigation.navigate);
  if (!product) {
    return (
      <EmptyState
        icon="cube-outline"
        title={t("products.paneTitle")}
        message={t("products.paneMessage")}
      />
    );
  }
  return (
    <>
      <ScrollBody>
        <ProductDetail product={product}>
          {links.length > 0 && (
            <Card isList>
              {links.map((link) => (
                <ListRow key={link.title} {...link} />
              ))}
            </Card>
          )}
        </ProductDetail>
      </ScrollBody>
      {canEdit && (
        <FooterBar>
          <Button
            icon="create-outline"
            label={t("routes.ProductEdit")}
            onPress={() => navigation.navigate("ProductEdit", { productId: product.id })}
          />
        </FooterBar>
      )}
    </>
  );
}

function ProductDetail({ product, children }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatters();
  const variants = listActiveVariants(product);
  return (
    <>
      <Card isList>
        <ProductRow product={product} />
      </Card>
      {children}
      <Section title={t("products.soldAs")}>
        <Card isList>
          {variants.map((variant) => (
            <ListRow
              key={variant.id}
              title={getVariantLabel(variant) || formatQuantity(1, product.mainUnit)}
              subtitle={variant.barcodes.join("\n") || t("products.noBarcode")}
              value={formatMoney(getUnitPrice(product, variant))}
              badge={variants.length > 1 && <StockPill product={product} variant={variant} />}
            />
          ))}
          {listActiveUnits(product).map((unit) => (
            <ListRow
              key={unit.id}
              title={`${formatQuantity(1, unit.secondaryUnit)} = ${formatQuantity(unit.factor, product.mainUnit)}`}
              subtitle={unit.barcode ?? t("products.noBarcode")}
              value={formatMoney(getUnitPrice(product, variants[0] ?? product, unit))}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
