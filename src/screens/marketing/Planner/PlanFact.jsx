import AppText from "../../../components/atoms/AppText/AppText";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";

export default function PlanFact({ icon, tone, title, text }) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} size={34} />
      <Stack isFlexible gap="xxs">
        <AppText variant="strong">{title}</AppText>
        <AppText color="secondary">{text}</AppText>
      </Stack>
    </Row>
  );
}
