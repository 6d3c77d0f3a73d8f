import { v4 as generateId } from "uuid";

import { enqueueOperations } from "./operations";

/** Gives a new store its `settings` and its starter `categories`. */
export function setUpStore(register, settings, categories) {
  return enqueueOperations(register, [
    { type: "store.update", payload: settings },
    ...categories.map((category) => ({
      type: "category.save",
      payload: { id: generateId(), ...category },
    })),
  ]);
}
