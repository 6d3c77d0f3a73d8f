import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";
import { object } from "yup";

import Button from "../../../components/atoms/Button/Button";
import FormField from "../../../components/molecules/FormField/FormField";
import { createTextField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useRegister } from "../../../hooks/useRegister";
import { enqueueOperation, pickChangedFields } from "../../../state/operations";
import { TONES } from "../../../theme";
import FormSheet from "../../shared/FormSheet";
import { useCategories } from "../useCategories";
import TilePicker from "./TilePicker";

const ICONS = [
  ...["pricetag", "basket", "nutrition", "leaf", "egg", "fish", "restaurant"],
  ...["pizza", "ice-cream", "snow", "water", "cafe", "wine", "home"],
  ...["shirt", "footsteps", "bag-handle", "sparkles", "medkit", "paw", "flower"],
  ...["gift", "book", "pencil", "game-controller", "basketball", "hammer", "phone-portrait"],
];

/** Edits `category`, or adds one. `onSaved` receives its id. */
export default function CategorySheet({ category, onSaved, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const categories = useCategories();
  const { name = "", icon = ICONS[0], color = TONES[0] } = category ?? {};

  const isNameUnique = (text) =>
    !categories.some(
      (other) => other.id !== category?.id && other.name.toLowerCase() === text.toLowerCase(),
    );
  const form = useAppForm({
    schema: object({
      name: createTextField().test("unique", "products.categories.nameInUse", isNameUnique),
    }),
    defaultValues: { name, icon, color },
    async onSubmit(values) {
      const id = category?.id ?? generateId();
      await enqueueOperation(register, "category.save", {
        id,
        ...pickChangedFields(category, values),
      });
      onClose();
      onSaved?.(id);
    },
  });

  const [deleteCategory] = useConfirmedAction(
    {
      title: t("products.categories.deleteTitle", { name }),
      message: t("products.categories.deleteMessage"),
      confirmLabel: t("common.delete"),
    },
    async () => {
      await enqueueOperation(register, "category.delete", { id: category.id });
      onClose();
    },
  );

  const colorOptions = TONES.map((tone) => ({
    value: tone,
    label: t(`products.categories.colors.${tone}`),
    icon: "ellipse",
    tone,
  }));
  const iconOptions = [...new Set([...ICONS, icon])].map((value) => ({
    value,
    label: ICONS.includes(value) ? t(`products.categories.icons.${value}`) : name,
    icon: `${value}-outline`,
    tone: form.watch("color"),
  }));

  return (
    <FormSheet
      form={form}
      title={t(category ? "products.categories.edit" : "products.categories.new")}
      submitLabel={t("products.categories.save")}
      onClose={onClose}
    >
      <FormField
        autoFocus={!category}
        form={form}
        name="name"
        label={t("products.categories.name")}
      />
      <FormField
        form={form}
        name="color"
        component={TilePicker}
        label={t("products.categories.color")}
        options={colorOptions}
      />
      <FormField
        form={form}
        name="icon"
        component={TilePicker}
        label={t("products.categories.icon")}
        options={iconOptions}
      />
      {category && (
        <Button
          isCompact
          variant="danger"
          label={t("products.categories.delete")}
          onPress={deleteCategory}
        />
      )}
    </FormSheet>
  );
}
