import { useTranslation } from "react-i18next";

import Button from "../../components/atoms/Button/Button";
import ScrollBody from "../../components/molecules/ScrollBody/ScrollBody";
import Screen from "./Screen";

/** A scrolling Screen whose Save button submits `form` from `useAppForm`. */
export default function FormScreen({ form, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={<Button label={t("common.save")} isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
