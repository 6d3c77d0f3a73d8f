import { useLayout } from "../../../theme";
import AppText from "../../atoms/AppText/AppText";
import IconTile from "../../atoms/IconTile/IconTile";
import LargeAmount from "../../atoms/LargeAmount/LargeAmount";
import Stack from "../../atoms/Stack/Stack";

/** The outcome of a money action: an icon, what the `amount` is, and a line of detail. */
export default function AmountHero({
  icon = "checkmark",
  tone = "success",
  label,
  amount,
  detail,
}) {
  const { isShort } = useLayout();
  return (
    <Stack align="center" padding={isShort ? "none" : "lg"}>
      <IconTile isRound icon={icon} tone={tone} size={isShort ? 56 : 84} />
      <Stack gap="xxs" align="center">
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <LargeAmount amount={amount} />
        <AppText variant="caption" color="secondary" align="center">
          {detail}
        </AppText>
      </Stack>
    </Stack>
  );
}
