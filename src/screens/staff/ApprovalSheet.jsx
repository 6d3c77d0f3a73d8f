import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "../../components/molecules/Banner/Banner";
import ChipRow from "../../components/molecules/ChipRow/ChipRow";
import Sheet from "../../components/molecules/Sheet/Sheet";
import { useSessionState } from "../../hooks/useApp";
import { describeStaff } from "../../i18n/staffText";
import PinSheet from "./PinSheet";
import { useDeviceStaff } from "./useDeviceStaff";

/** Asks for an owner's PIN, and passes that owner's id to `onApproved`. Works offline. */
export default function ApprovalSheet({ subject, onApproved, onClose }) {
  const { t } = useTranslation();
  const pins = useSessionState((state) => state.pins);
  const owners = useDeviceStaff().filter((staff) => staff.role === "owner");
  const [ownerId, setOwnerId] = useState(owners[0]?.id);
  const sheetProps = { title: t("staff.ownerPin"), subtitle: subject, onClose };
  const options = owners.map((owner) => ({ value: owner.id, label: describeStaff(t, owner) }));

  if (owners.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <Banner icon="lock-closed-outline" message={t("staff.noOwnerHere")} />
      </Sheet>
    );
  }
  return (
    <PinSheet
      {...sheetProps}
      onPin={(pin) => pins.verifyPin(ownerId, pin).then(() => onApproved(ownerId))}
    >
      {owners.length > 1 && <ChipRow options={options} value={ownerId} onChange={setOwnerId} />}
    </PinSheet>
  );
}
