import AppText from "../AppText/AppText";

// Largest first. `maxLength` is the character count that fits a 360 dp screen.
const VARIANTS = [
  { name: "display", maxLength: 10 },
  { name: "headline", maxLength: 15 },
  { name: "figure", maxLength: Infinity },
];

/** A screen's main figure, in the largest type that keeps the formatted `amount` on one line. */
export default function LargeAmount({ amount }) {
  const variant = VARIANTS.find(({ maxLength }) => String(amount).length <= maxLength);
  return (
    <AppText variant={variant.name} isNumeric maxFontSizeMultiplier={1}>
      {amount}
    </AppText>
  );
}
