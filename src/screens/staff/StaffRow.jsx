import { useTranslation } from "react-i18next";

import Avatar from "../../components/atoms/Avatar/Avatar";
import Pill from "../../components/atoms/Pill/Pill";
import ListRow from "../../components/molecules/ListRow/ListRow";
import { describeStaff } from "../../i18n/staffText";

const ROLE_TONES = { owner: "brand", cashier: "success", clerk: "info" };

/** A staff member or an invitation. Further props go to its ListRow. */
export default function StaffRow({ staff: { name, role, active = true }, ...props }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={describeStaff(t, { name, role })}
      badge={
        active ? (
          <Pill tone={ROLE_TONES[role]} label={t(`roles.${role}`)} />
        ) : (
          <Pill tone="secondary" label={t("staff.inactive")} />
        )
      }
      {...props}
    />
  );
}
