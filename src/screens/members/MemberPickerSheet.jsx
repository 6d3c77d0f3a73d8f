import { useTranslation } from "react-i18next";

import Button from "../../components/atoms/Button/Button";
import Sheet from "../../components/molecules/Sheet/Sheet";
import MemberBrowser from "./MemberBrowser";

/** Calls `onSelect` with the id of a found or new member, or with null to remove the member. */
export default function MemberPickerSheet({ selectedId, onSelect, onClose }) {
  const { t } = useTranslation();

  function handleSelect(memberId) {
    onClose();
    onSelect(memberId);
  }

  const footer = selectedId && (
    <Button
      variant="danger"
      isCompact
      label={t("members.removeFromSale")}
      onPress={() => handleSelect(null)}
    />
  );
  return (
    <Sheet isTall title={t("members.pickerTitle")} footer={footer} onClose={onClose}>
      <MemberBrowser autoFocus selectedId={selectedId} onSelect={handleSelect} />
    </Sheet>
  );
}
