import { useCollection } from "../../../hooks/useRegister";

/** Returns the store's suppliers, sorted by name. */
export function useSuppliers() {
  return [...useCollection("suppliers").values()].sort((a, b) => a.name.localeCompare(b.name));
}
