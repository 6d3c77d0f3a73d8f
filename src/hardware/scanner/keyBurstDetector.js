const MAX_KEY_GAP_MS = 150;
const MIN_CODE_LENGTH = 3;
const TERMINATORS = ["Enter", "Tab"];

/** Returns `detectScan(key, timestamp)`, which gives the code when `key` ends a fast burst. */
export function createKeyBurstDetector() {
  let code = "";
  let lastTimestamp = 0;
  return function detectScan(key, timestamp) {
    if (timestamp - lastTimestamp > MAX_KEY_GAP_MS) code = "";
    lastTimestamp = timestamp;
    if (key.length === 1) code += key;
    if (!TERMINATORS.includes(key)) return null;
    const scannedCode = code;
    code = "";
    return scannedCode.length >= MIN_CODE_LENGTH ? scannedCode : null;
  };
}
