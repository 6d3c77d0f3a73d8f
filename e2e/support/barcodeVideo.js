import { Buffer } from "node:buffer";
import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { launchOptions } from "./chromium";

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_WIDTH = 4;
const LEFT_CODES =
  "0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011".split(" ");
const PARITIES = "LLLLLL LLGLGG LLGGLG LLGGGL LGLLGG LGGLLG LGGGLL LGLGLG LGLGGL LGGLGL".split(" ");

function encodeEan13([firstDigit, ...digits]) {
  const codes = digits.map((digit, index) => {
    const rightCode = [...LEFT_CODES[digit]].map((bit) => 1 - bit);
    if (index >= 6) return rightCode.join("");
    return PARITIES[firstDigit][index] === "L" ? LEFT_CODES[digit] : rightCode.reverse().join("");
  });
  return `101${codes.slice(0, 6).join("")}01010${codes.slice(6).join("")}101`;
}

/** Writes a one-frame Y4M video of the EAN-13 `barcode` for Chromium's fake camera. */
function writeBarcodeVideo(barcode) {
  const modules = encodeEan13(barcode);
  const margin = (WIDTH - modules.length * MODULE_WIDTH) / 2;
  const isBar = (x) => modules[Math.floor((x - margin) / MODULE_WIDTH)] === "1";
  const row = Buffer.from(Array.from({ length: WIDTH }, (_, x) => (isBar(x) ? 16 : 235)));
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const path = join(mkdtempSync(join(tmpdir(), "awning-")), "barcode.y4m");
  writeFileSync(path, Buffer.concat([header, Buffer.alloc(WIDTH * HEIGHT, row), chroma]));
  return path;
}

/** Returns the `test.use` options under which the camera shows `barcode`. */
export function buildCameraOptions(barcode) {
  const args = [
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${writeBarcodeVideo(barcode)}`,
  ];
  return {
    permissions: ["camera"],
    launchOptions: { ...launchOptions, args: [...launchOptions.args, ...args] },
  };
}
