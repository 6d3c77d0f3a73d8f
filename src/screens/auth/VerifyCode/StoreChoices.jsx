import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { useAction } from "../../../hooks/useAction";
import { useServices, useSessionState } from "../../../hooks/useApp";
import AuthLayout from "../AuthLayout";

/** Offers the stores and invitations of the phone that `grant` was issued to. */
export default function StoreChoices({ grant, onCancel }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const startSession = useSessionState((state) => state.startSession);
  const [handleChoose] = useAction(async (storeId) =>
    startSession(
      storeId === grant.storeId ? grant : await api.auth.chooseStore(storeId, grant.token),
    ),
  );

  return (
    <AuthLayout
      title={t("auth.chooseTitle")}
      message={t("auth.chooseMessage")}
      footer={
        <Button variant="plain" isCompact label={t("auth.changeNumber")} onPress={onCancel} />
      }
    >
      <Card isList>
        {grant.storeChoices.map(({ storeId, name, role, isInvitation }) => (
          <ListRow
            key={storeId}
            hasChevron
            icon={isInvitation ? "mail-outline" : "storefront-outline"}
            tone={isInvitation ? "success" : "brand"}
            title={name}
            subtitle={
              isInvitation ? t("auth.invitedAs", { role: t(`roles.${role}`) }) : t(`roles.${role}`)
            }
            onPress={() => handleChoose(storeId)}
          />
        ))}
      </Card>
    </AuthLayout>
  );
}
