import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppError } from "../../../domain/errors";
import PinSheet from "../PinSheet";

/** Asks for a PIN twice, and passes it to `onChosen`. */
export default function NewPinSheet({ subtitle, onChosen, onClose }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);

  async function handlePin(pin) {
    setFirstPin(firstPin === null ? pin : null);
    if (firstPin === null) return;
    if (pin !== firstPin) throw new AppError("pin_mismatch", "the repeated PIN differs");
    await onChosen(pin);
  }

  return (
    <PinSheet
      title={t(firstPin ? "staff.repeatPin" : "staff.choosePin")}
      subtitle={subtitle}
      onPin={handlePin}
      onClose={onClose}
    />
  );
}
