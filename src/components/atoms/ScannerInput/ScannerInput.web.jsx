import { useEffect, useEffectEvent } from "react";

import { createKeyBurstDetector } from "../../../hardware/scanner/keyBurstDetector";

/** Receives a keyboard scanner from key events that are not aimed at a text field. */
export default function ScannerInput({ onScan }) {
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    const detectScan = createKeyBurstDetector();
    function handleKeyDown(event) {
      if (event.target.matches("input, textarea")) return;
      const code = detectScan(event.key, event.timeStamp);
      if (!code) return;
      // The scanner's Enter must not press the button that has the focus.
      event.preventDefault();
      event.stopPropagation();
      reportScan(code);
    }
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }, []);

  return null;
}
