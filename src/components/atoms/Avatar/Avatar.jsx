import IconTile from "../IconTile/IconTile";

/** The initials of `name` in a circle. */
export default function Avatar({ name, size }) {
  const words = name.split(/\s+/).filter(Boolean).slice(0, 2);
  const initials = words.map(([firstCharacter]) => firstCharacter.toUpperCase()).join("");
  return <IconTile isRound size={size} text={initials} icon={initials ? undefined : "person"} />;
}
