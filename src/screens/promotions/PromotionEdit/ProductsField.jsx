import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import FieldFrame from "../../../components/atoms/FieldFrame/FieldFrame";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import { useCollection } from "../../../hooks/useRegister";
import ProductChecklistSheet from "../../shared/ProductChecklistSheet";
import ProductRow from "../../shared/ProductRow";

const MAX_LISTED_PRODUCTS = 4;

/** `value` is a list of product ids. */
export default function ProductsField({ value, error, isOptional, onChange }) {
  const { t } = useTranslation();
  const products = useCollection("products");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const listedProducts = value
    .slice(0, MAX_LISTED_PRODUCTS)
    .flatMap((id) => products.get(id) ?? []);

  const renderRemoveButton = ({ id, name }) => (
    <IconButton
      icon="close"
      color="secondary"
      label={t("promotions.removeProduct", { name })}
      onPress={() => onChange(value.filter((otherId) => otherId !== id))}
    />
  );

  return (
    <Section title={t("routes.Products")}>
      <FieldFrame
        error={error}
        hint={isOptional && value.length === 0 && t("promotions.wholeCartHint")}
      >
        <Card isList>
          {listedProducts.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              badge={null}
              trailing={renderRemoveButton(product)}
            />
          ))}
          {value.length > MAX_LISTED_PRODUCTS && (
            <ListRow title={t("sync.andMore", { count: value.length - MAX_LISTED_PRODUCTS })} />
          )}
          <Button
            variant="plain"
            isCompact
            icon="add"
            label={t("promotions.pickProducts")}
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      </FieldFrame>
      {isPickerOpen && (
        <ProductChecklistSheet
          productIds={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
