import { Buffer } from "buffer";
import { decode } from "iconv-lite";

// The first two bytes of an ESC/POS command, in hex -> its length and its effect.
const COMMANDS = {
  "1b40": { length: 2 },
  "1b33": { length: 3 },
  "1b45": { length: 3 },
  "1b4d": { length: 3 },
  "1b61": { length: 3 },
  "1b74": { length: 3 },
  "1d21": { length: 3 },
  "1c26": { length: 2, encoding: "gbk" },
  "1c2e": { length: 2, encoding: "windows-1252" },
  "1b70": { length: 5, text: "[drawer]\n" },
  "1d56": { length: 4, text: "[cut]\n" },
  "1d0c": { length: 2, text: "[next label]\n" },
  "1d76": { length: 8, text: "[barcode]\n", isRaster: true },
};

const isCommandStart = (byte) => byte < 0x20 && byte !== 0x0a;

/** Returns the text of an ESC/POS job, with its actions in brackets, or a TSPL job's commands. */
export function decodePrintout(bytes) {
  const buffer = Buffer.from(bytes);
  return isCommandStart(buffer[0]) ? decodeEscPos(buffer) : decodeTspl(buffer);
}

function decodeEscPos(buffer) {
  let text = "";
  let encoding = "ascii";
  let offset = 0;
  while (offset < buffer.length) {
    const rest = buffer.slice(offset);
    if (isCommandStart(rest[0])) {
      const command = COMMANDS[rest.toString("hex", 0, 2)];
      if (!command) throw new Error(`unknown ESC/POS command at offset=${offset}`);
      const dataLength = command.isRaster ? rest.readUInt16LE(4) * rest.readUInt16LE(6) : 0;
      text += command.text ?? "";
      encoding = command.encoding ?? encoding;
      offset += command.length + dataLength;
    } else {
      const commandIndex = rest.findIndex(isCommandStart);
      const length = commandIndex < 0 ? rest.length : commandIndex;
      text += decode(rest.slice(0, length), encoding);
      offset += length;
    }
  }
  return text;
}

function decodeTspl(buffer) {
  const decodeLine = (line) =>
    decode(Buffer.from(line, "latin1"), line.includes('"TSS24.BF2"') ? "gbk" : "windows-1252");
  return buffer.toString("latin1").split("\r\n").map(decodeLine).join("\n");
}
