import { Buffer } from "buffer";

import { getWeightFactor } from "../../domain/weights";

// A reading is `{status, grams}`. `status` is "stable", "moving" or "outOfRange", and `grams` is
// null when the frame holds no weight.

const OUT_OF_RANGE = { status: "outOfRange", grams: null };
// Longer than any frame, so that junk cannot grow the buffer.
const MAX_PENDING_LENGTH = 64;
const [ENQ, ACK, DC1] = [0x05, 0x06, 0x11];
const TOLEDO_STATUS = { moving: 0x01, outOfRange: 0x06, atZero: 0x10 };

export const SCALE_PROTOCOLS = {
  continuous: {
    byteMask: 0x7f,
    // The optional pair of bytes is the device id and lamp state of the 22-byte CAS form.
    framePattern:
      /(?:OL|UL),[^\n]{0,24}\n|(ST|US) *, *(GS|NT|TR),?(?:[^]{2},(?=[ \d.+-]{8}))? *([+-]?) *(\d+(?:\.\d+)?)[ ,]*(kg|g|lb) *[\r\n]/gi,
    parseFrame([, state, kind, sign, value, unit]) {
      if (!state) return OUT_OF_RANGE;
      if (kind.toUpperCase() === "TR") return null;
      return buildReading(state.toUpperCase() === "ST", sign, value, unit);
    },
  },
  toledo: {
    byteMask: 0x7f,
    pollBytes: Buffer.from("W"),
    framePattern: /\x02(?:(\d{1,3}\.(\d{2,3}))N?|\?([^]))\r/g,
    parseFrame([, value, decimals, statusCharacter]) {
      // The frame names no unit: kilograms have three decimals and pounds two.
      if (value) return buildReading(true, "+", value, decimals.length === 3 ? "kg" : "lb");
      const bits = statusCharacter.charCodeAt(0);
      if (bits & TOLEDO_STATUS.outOfRange) return OUT_OF_RANGE;
      const isEmpty = bits & TOLEDO_STATUS.atZero && !(bits & TOLEDO_STATUS.moving);
      return isEmpty ? { status: "stable", grams: 0 } : { status: "moving", grams: null };
    },
  },
  cas: {
    byteMask: 0xff,
    pollBytes: Buffer.from([ENQ]),
    getReply: (bytes) => (bytes.includes(ACK) ? Buffer.from([DC1]) : null),
    framePattern: /\x01\x02(([SUF])([ +F-])([\d. F]{6})(kg|lb))([^])\x03\x04/gi,
    parseFrame([, body, state, sign, value, unit, checkCharacter]) {
      const checksum = Buffer.from(body + checkCharacter, "latin1").reduce((a, b) => a ^ b);
      // Aclas's manual includes the two header bytes, whose XOR is 3, in the check byte.
      if (checksum !== 0 && checksum !== 3) return null;
      if (body.includes("F")) return OUT_OF_RANGE;
      if (!/^ *\d+\.\d+$/.test(value)) return null;
      return buildReading(state === "S", sign, value.trim(), unit);
    },
  },
};

/** Returns `parseBytes(bytes)`, which gives the readings that these bytes complete. */
export function createFrameParser({ byteMask, framePattern, parseFrame }) {
  let pendingText = "";
  return function parseBytes(bytes) {
    const maskedBytes = Array.from(bytes, (byte) => byte & byteMask);
    const text = pendingText + Buffer.from(maskedBytes).toString("latin1");
    const matches = [...text.matchAll(framePattern)];
    const lastMatch = matches.at(-1);
    const parsedLength = lastMatch ? lastMatch.index + lastMatch[0].length : 0;
    pendingText = text.slice(parsedLength).slice(-MAX_PENDING_LENGTH);
    return matches.map(parseFrame).filter(Boolean);
  };
}

function buildReading(isStable, sign, value, unit) {
  // Unrounded grams convert back to exactly the pounds that the scale shows.
  const grams = getWeightFactor(unit.toLowerCase(), "g").times(value).toNumber();
  return { status: isStable ? "stable" : "moving", grams: sign === "-" ? 0 - grams : grams };
}
