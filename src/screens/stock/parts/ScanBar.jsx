import { useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "../../../components/atoms/IconButton/IconButton";
import PickerField from "../../../components/atoms/PickerField/PickerField";
import Row from "../../../components/atoms/Row/Row";
import CameraScanner from "../../../components/molecules/CameraScanner/CameraScanner";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { parseScannedText } from "../../../domain/barcodes/gs1";
import { useNotices } from "../../../hooks/useApp";
import { useRegister } from "../../../hooks/useRegister";
import { useScanFeedback } from "../../../hooks/useScanFeedback";
import { findScannedSelection } from "../../../state/scanning";
import ScanListener from "../../shared/ScanListener";

/**
 * Takes scan after scan from a scanner or the camera. `onSelect` gets a known barcode's
 * `{product, variant, unit, qty}` and `onUnknown` any other barcode.
 */
export default function ScanBar({ onSelect, onUnknown, onSearch }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { showError } = useNotices();
  const playFeedback = useScanFeedback();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function handleScan(text) {
    try {
      const selection = findScannedSelection(register, text);
      playFeedback(Boolean(selection));
      if (selection) onSelect(selection);
      else onUnknown(parseScannedText(text).barcode);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Toolbar>
      <ScanListener onScan={handleScan} />
      <Row>
        <PickerField
          isFlexible
          icon="search-outline"
          aria-label={t("stock.searchProducts")}
          placeholder={t("stock.searchProducts")}
          onPress={onSearch}
        />
        <IconButton
          variant={isCameraOpen ? "secondary" : "primary"}
          icon={isCameraOpen ? "close" : "barcode-outline"}
          label={t(isCameraOpen ? "camera.close" : "camera.open")}
          onPress={() => setIsCameraOpen(!isCameraOpen)}
        />
      </Row>
      {isCameraOpen && <CameraScanner onScan={handleScan} />}
    </Toolbar>
  );
}
