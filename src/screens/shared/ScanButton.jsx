import { useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "../../components/atoms/IconButton/IconButton";
import CameraScanner from "../../components/molecules/CameraScanner/CameraScanner";
import Sheet from "../../components/molecules/Sheet/Sheet";
import { useScanFeedback } from "../../hooks/useScanFeedback";
import ScanListener from "./ScanListener";

/** An IconButton that opens the camera in a sheet and passes one scanned text to `onScan`. */
export default function ScanButton({ onScan, ...props }) {
  const { t } = useTranslation();
  const playFeedback = useScanFeedback();
  const [isOpen, setIsOpen] = useState(false);

  function handleScan(text) {
    playFeedback(true);
    setIsOpen(false);
    onScan(text);
  }

  return (
    <>
      <IconButton
        variant="secondary"
        icon="barcode-outline"
        label={t("camera.open")}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <Sheet
          title={t("camera.open")}
          subtitle={t("camera.hint")}
          onClose={() => setIsOpen(false)}
        >
          <CameraScanner onScan={handleScan} />
          <ScanListener onScan={handleScan} />
        </Sheet>
      )}
    </>
  );
}
