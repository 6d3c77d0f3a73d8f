import { parseArgs } from "node:util";

import { loadModule } from "../../benchmarks/loadModule.mjs";

const { values: options } = parseArgs({
  options: {
    operations: { type: "string", default: "600" },
    seed: { type: "string", default: "1" },
  },
});

const { runSimulation } = await loadModule("test/faults/simulation.js");
const { counts, checks } = await runSimulation(Number(options.operations), Number(options.seed));

console.log(JSON.stringify(counts));
for (const [name, violations] of Object.entries(checks)) {
  console.log(violations.length === 0 ? "ok  " : "FAIL", name, ...violations.slice(0, 3));
}
const failedCount = Object.values(checks).filter((violations) => violations.length > 0).length;
console.log(`${Object.keys(checks).length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
