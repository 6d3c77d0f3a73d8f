import Pill from "../../components/atoms/Pill/Pill";
import { getMemberLevels } from "../../domain/members";
import { useFormatters } from "../../hooks/useFormatters";
import { useCollection } from "../../hooks/useRegister";

export default function LevelPill({ member }) {
  const { formatPercent } = useFormatters();
  const { level } = getMemberLevels(member, useCollection("memberLevels"));
  if (!level) return null;
  const discount = level.discountPct > 0 ? ` ${formatPercent(level.discountPct)}` : "";
  return <Pill tone="warning" icon="star" label={`${level.name}${discount}`} />;
}
