import { array, assert, constantFrom, integer, oneof, property, uint8Array } from "fast-check";

import { createFrameParser, SCALE_PROTOCOLS } from "./protocols";

const VALID_FRAMES = {
  continuous: "ST,GS,+  1.250kg\r\n",
  toledo: "\x0201.250\r",
  cas: "\x01\x02S  1.250kg\x77\x03\x04",
};
const OPTIONS = { seed: 1, numRuns: 2000 };

describe.each(Object.keys(SCALE_PROTOCOLS))("the %s parser", (name) => {
  const frame = [...Buffer.from(VALID_FRAMES[name], "latin1")];
  const index = integer({ min: 0, max: frame.length - 1 });
  const byte = oneof(constantFrom(...frame), integer({ min: 0, max: 255 }));
  const damagedChunks = array(
    oneof(
      uint8Array({ maxLength: 100, size: "max" }),
      index.map((length) => frame.slice(0, length)),
      index.chain((byteIndex) => byte.map((value) => frame.with(byteIndex, value))),
    ),
  );

  test("reads only finite weights from damaged frames", () => {
    const checkChunks = (chunks) => {
      const readings = chunks.flatMap(createFrameParser(SCALE_PROTOCOLS[name]));
      expect(readings.filter(({ grams }) => !Number.isFinite(grams ?? 0))).toEqual([]);
    };
    assert(property(damagedChunks, checkChunks), OPTIONS);
  });

  test("recovers by the second valid frame after damaged ones", () => {
    const checkChunks = (chunks) => {
      const parseBytes = createFrameParser(SCALE_PROTOCOLS[name]);
      [...chunks, frame].forEach(parseBytes);
      expect(parseBytes(frame)).toEqual([{ status: "stable", grams: 1250 }]);
    };
    assert(property(damagedChunks, checkChunks), OPTIONS);
  });
});
