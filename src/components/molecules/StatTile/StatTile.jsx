import AppText from "../../atoms/AppText/AppText";
import Card from "../../atoms/Card/Card";

/** One figure on a small card that shares a Row with others. */
export default function StatTile({ label, value, detail, color }) {
  return (
    <Card isFlexible gap="none" padding="md">
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant="title" color={color} isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      )}
    </Card>
  );
}
