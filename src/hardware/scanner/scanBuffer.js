/**
 * Splits the text of an input into scans. Clearing the input can lose the race against the next
 * scan, so the buffer remembers how much of the text it has already consumed.
 */
export function createScanBuffer() {
  let consumedText = "";
  const getUnconsumedText = (text) =>
    text.startsWith(consumedText) ? text.slice(consumedText.length) : text;

  return {
    /** Call on every change of the input. Returns the part of `text` that is not yet consumed. */
    observeText(text) {
      // Text that was not cleared can only have grown.
      if (text.length <= consumedText.length || !text.startsWith(consumedText)) consumedText = "";
      return getUnconsumedText(text);
    },
    /** Call on the scanner's terminator. Returns the new scan. */
    consumeText(text) {
      const code = getUnconsumedText(text);
      consumedText = text;
      return code.trim();
    },
  };
}
