import AppText from "../../../components/atoms/AppText/AppText";

/** Secondary text that takes no space when it is empty. */
export default function Caption({ text }) {
  if (!text) return null;
  return (
    <AppText variant="caption" color="secondary">
      {text}
    </AppText>
  );
}
