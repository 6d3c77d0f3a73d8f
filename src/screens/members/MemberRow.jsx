import { memo } from "react";
import { useTranslation } from "react-i18next";

import Avatar from "../../components/atoms/Avatar/Avatar";
import ListRow from "../../components/molecules/ListRow/ListRow";
import { formatPhone } from "../../domain/phones";
import { useFormatters } from "../../hooks/useFormatters";
import { useStoreSettings } from "../../hooks/useRegister";
import LevelPill from "./LevelPill";

/** `onPress` receives the member's id. Further props override those of its ListRow. */
function MemberRow({ member, hasPhone = false, onPress, ...props }) {
  const { t } = useTranslation();
  const { country } = useStoreSettings();
  const { formatMoney, formatNumber } = useFormatters();
  const points = t("members.points", { count: member.points, points: formatNumber(member.points) });
  const ledgerText = member.balance === 0 ? points : `${points} · ${formatMoney(member.balance)}`;
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={hasPhone ? `${formatPhone(member.phone, country)}\n${ledgerText}` : ledgerText}
      badge={<LevelPill member={member} />}
      onPress={() => onPress(member.id)}
      {...props}
    />
  );
}

export default memo(MemberRow);
