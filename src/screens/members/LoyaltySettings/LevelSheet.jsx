import { useTranslation } from "react-i18next";
import { object } from "yup";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import FormField from "../../../components/molecules/FormField/FormField";
import { createAmountField, createDecimalField, createTextField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord, useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { enqueueOperation, pickChangedFields } from "../../../state/operations";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";

/** Edits the level `levelId`, or creates it under that id. */
export default function LevelSheet({ levelId, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { currencyDecimals } = useStoreSettings();
  const { formatMoneyInput, formatDecimalInput } = useFormatters();
  const level = useRecord("memberLevels", levelId);

  const form = useAppForm({
    schema: object({
      name: createTextField(),
      minSpend: createAmountField(currencyDecimals),
      discountPct: createDecimalField({ maxPlaces: 2, max: 100 }),
    }),
    defaultValues: {
      name: level?.name ?? "",
      minSpend: formatMoneyInput(level?.minSpend),
      discountPct: formatDecimalInput(level?.discountPct),
    },
    onSubmit: (values) =>
      enqueueOperation(register, "memberLevel.save", {
        id: levelId,
        ...pickChangedFields(level, values),
      }).then(onClose),
  });
  const dialog = {
    title: t("loyalty.deleteTitle"),
    message: t("loyalty.deleteMessage"),
    confirmLabel: t("common.delete"),
  };
  const [handleDelete] = useConfirmedAction(dialog, () =>
    enqueueOperation(register, "memberLevel.delete", { id: levelId }).then(onClose),
  );

  return (
    <FormSheet
      form={form}
      title={t(level ? "loyalty.editLevel" : "loyalty.addLevel")}
      submitLabel={t("loyalty.saveLevel")}
      onClose={onClose}
    >
      <FormField autoFocus={!level} form={form} name="name" label={t("common.name")} />
      <Row gap="md" align="flex-start">
        <MoneyField isFlexible form={form} name="minSpend" label={t("loyalty.minSpend")} />
        <FormField
          isFlexible
          form={form}
          name="discountPct"
          inputMode="decimal"
          suffix="%"
          label={t("checkout.percentOff")}
        />
      </Row>
      {level && (
        <Button
          variant="danger"
          isCompact
          label={t("loyalty.deleteLevel")}
          onPress={handleDelete}
        />
      )}
    </FormSheet>
  );
}
