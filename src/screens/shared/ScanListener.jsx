import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import ScannerInput from "../../components/atoms/ScannerInput/ScannerInput";
import { useIsCovered } from "../../components/molecules/Sheet/SheetStack";
import { useServices } from "../../hooks/useApp";

/** Passes a keyboard scanner's codes to `onScan` while its screen or sheet is the frontmost. */
export default function ScanListener({ onScan }) {
  const { scanner } = useServices();
  const isCovered = useIsCovered();
  const isActive = useIsFocused() && !isCovered;
  const reportScan = useEffectEvent(onScan);

  useEffect(
    () => (isActive ? scanner.subscribe((code) => reportScan(code)) : undefined),
    [scanner, isActive],
  );

  return isActive ? <ScannerInput onScan={scanner.emitScan} /> : null;
}
