import { createHash } from "node:crypto";

/** A seeded generator. It fixes the sequence of draws; real timing still varies who gets which. */
export function createRandom(seed) {
  let drawCount = 0;
  function drawFraction() {
    drawCount += 1;
    return createHash("sha256").update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  return {
    drawInteger,
    drawChance: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
