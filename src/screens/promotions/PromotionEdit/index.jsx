import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import FormField from "../../../components/molecules/FormField/FormField";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Screen from "../../shared/Screen";
import OfferFields from "./OfferFields";
import OfferPreview from "./OfferPreview";
import ProductsField from "./ProductsField";
import { usePromotionForm } from "./usePromotionForm";
import WindowFields from "./WindowFields";

export default function PromotionEditScreen({ route }) {
  const { t } = useTranslation();
  const { form, promotion } = usePromotionForm(route.params ?? {});
  const isPublished = promotion?.status === "active";
  const scrollRef = useRef(null);
  const { errors, submitCount } = form.formState;
  const isWindowFirstError = Boolean(errors.endDay) && !errors.params && !errors.productIds;

  // A date field takes no focus, so its error would stay below the edge of a phone's screen.
  useEffect(() => {
    if (isWindowFirstError) scrollRef.current.scrollToEnd();
  }, [isWindowFirstError, submitCount]);

  const footer = (
    <Row>
      {!isPublished && (
        <Button
          variant="secondary"
          label={t("promotions.saveDraft")}
          onPress={() => form.submitForm("draft")}
        />
      )}
      <Button
        isFlexible
        label={t(isPublished ? "common.save" : "promotions.publish")}
        isBusy={form.isSaving}
        onPress={() => form.submitForm("active")}
      />
    </Row>
  );

  return (
    <Screen title={promotion ? undefined : t("promotions.new")} footer={footer}>
      <ScrollBody ref={scrollRef}>
        <OfferFields form={form} />
        <FormField
          form={form}
          name="productIds"
          component={ProductsField}
          isOptional={form.watch("type") === "spend_off"}
        />
        <OfferPreview values={form.watch()} />
        <WindowFields form={form} />
        <Card>
          <FormField
            form={form}
            name="name"
            label={t("promotions.optionalName")}
            hint={t("promotions.nameHint")}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
