import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import DateField from "../../../components/molecules/DateField/DateField";
import FormField from "../../../components/molecules/FormField/FormField";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import Screen from "../../shared/Screen";
import OfferFields from "./OfferFields";
import OfferPreview from "./OfferPreview";
import ProductsField from "./ProductsField";
import { usePromotionForm } from "./usePromotionForm";

export default function PromotionEditScreen({ route }) {
  const { t } = useTranslation();
  const { form, promotion } = usePromotionForm(route.params ?? {});
  const isPublished = promotion?.status === "active";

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

  const renderMoment = (name) => (
    <Row gap="md" align="flex-start">
      <FormField
        isFlexible
        form={form}
        name={`${name}Day`}
        component={DateField}
        label={t(`promotions.${name}Day`)}
      />
      <FormField
        isFlexible
        form={form}
        name={`${name}Time`}
        component={DateField}
        mode="time"
        label={t(`promotions.${name}Time`)}
      />
    </Row>
  );

  return (
    <Screen title={promotion ? undefined : t("promotions.new")} footer={footer}>
      <ScrollBody>
        <OfferFields form={form} />
        <FormField
          form={form}
          name="productIds"
          component={ProductsField}
          isOptional={form.watch("type") === "spend_off"}
        />
        <OfferPreview values={form.watch()} />
        <Section title={t("promotions.when")}>
          <Card>
            {renderMoment("start")}
            {renderMoment("end")}
            <FormField form={form} name="name" label={t("promotions.optionalName")} />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
