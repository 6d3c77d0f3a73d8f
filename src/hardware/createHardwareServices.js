import { createPrinter } from "./printers/printer";
import { createScale } from "./scales/scale";

/** Builds the printer and scale drivers on `transports`, an object from name to transport. */
export function createHardwareServices(transports, clock) {
  return { transports, printer: createPrinter(transports), scale: createScale(transports, clock) };
}
