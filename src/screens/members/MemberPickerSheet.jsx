import { useTranslation } from "react-i18next";

import Button from "../../components/atoms/Button/Button";
import Row from "../../components/atoms/Row/Row";
import Sheet from "../../components/molecules/Sheet/Sheet";
import MemberBrowser from "./MemberBrowser";

/** Calls `onSelect` with the id of a found or new member, or with null to remove the member. */
export default function MemberPickerSheet({ selectedId, onSelect, onTopUp, onClose }) {
  const { t } = useTranslation();

  function handleSelect(memberId) {
    onClose();
    onSelect(memberId);
  }

  const footer = selectedId && (
    <Row>
      <Button
        variant="danger"
        isCompact
        isFlexible
        label={t("members.removeFromSale")}
        onPress={() => handleSelect(null)}
      />
      <Button
        variant="secondary"
        isCompact
        icon="wallet-outline"
        label={t("members.topUp")}
        onPress={onTopUp}
      />
    </Row>
  );
  return (
    <Sheet isTall title={t("members.pickerTitle")} footer={footer} onClose={onClose}>
      <MemberBrowser autoFocus selectedId={selectedId} onSelect={handleSelect} />
    </Sheet>
  );
}
