import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import CategorySheet from "../Categories/CategorySheet";
import { useCategoryOptions } from "../useCategories";
import PhotoField from "./PhotoField";

export default function DetailsSection({ form }) {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const [isAddingCategory, setIsAddingCategory] = useState(false);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <FormField form={form} name="imageId" component={PhotoField} />
        <FormField
          isFlexible
          form={form}
          name="name"
          label={t("common.name")}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("price")}
        />
      </Row>
      <Row align="flex-end">
        <FormField
          isFlexible
          form={form}
          name="categoryId"
          component={SelectField}
          label={t("products.category")}
          options={categoryOptions}
        />
        <IconButton
          variant="secondary"
          icon="add"
          label={t("products.categories.new")}
          onPress={() => setIsAddingCategory(true)}
        />
      </Row>
      <FormField
        form={form}
        name="isFavorite"
        component={SwitchRow}
        label={t("products.favorite")}
        hint={t("products.favoriteHint")}
      />
      {isAddingCategory && (
        <CategorySheet
          onSaved={(id) => form.changeValue("categoryId", id)}
          onClose={() => setIsAddingCategory(false)}
        />
      )}
    </Card>
  );
}
