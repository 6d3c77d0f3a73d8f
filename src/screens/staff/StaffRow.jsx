import { useTranslation } from "react-i18next";

import Avatar from "../../components/atoms/Avatar/Avatar";
import Pill from "../../components/atoms/Pill/Pill";
import ListRow from "../../components/molecules/ListRow/ListRow";

const ROLE_TONES = { owner: "brand", cashier: "success", clerk: "info" };

/** A staff member or an invitation. Further props go to its ListRow. */
export default function StaffRow({ staff: { name, role, active = true }, ...props }) {
  const { t } = useTranslation();
  const roleName = t(`roles.${role}`);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name || roleName}
      badge={
        active ? (
          <Pill tone={ROLE_TONES[role]} label={roleName} />
        ) : (
          <Pill tone="secondary" label={t("staff.inactive")} />
        )
      }
      {...props}
    />
  );
}
