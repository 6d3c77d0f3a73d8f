import { parseScannedText } from "../../domain/barcodes/gs1";
import { getBarcodeKey } from "../../domain/barcodes/gtin";

const OUT_OF_VIEW_MS = 1200;

/**
 * Returns `isNewScan(text, timestamp)`. A camera reports a code on every frame, so one counts
 * again only after it has left the view. A pack's linear and 2D codes count as the same code.
 */
export function createRepeatFilter() {
  const lastSeenTimes = new Map();
  return function isNewScan(text, timestamp) {
    const key = getBarcodeKey(parseScannedText(text).barcode);
    const lastSeenTime = lastSeenTimes.get(key) ?? -Infinity;
    lastSeenTimes.set(key, timestamp);
    return timestamp - lastSeenTime >= OUT_OF_VIEW_MS;
  };
}
