import { createContext, useContext, useEffect, useId, useMemo, useState } from "react";

const SheetStackContext = createContext({ sheetIds: [], setSheetIds() {}, overlay: null });

/** The id of the Sheet that a component is inside, if any. */
export const SheetIdContext = createContext(undefined);

/**
 * Tracks the open sheets, and has the topmost one render `overlay`: a native modal hides
 * everything outside it, and iOS presents a second modal only from inside the first.
 */
export default function SheetStack({ overlay, children }) {
  const [sheetIds, setSheetIds] = useState([]);
  const value = useMemo(() => ({ sheetIds, setSheetIds, overlay }), [sheetIds, overlay]);
  return (
    <SheetStackContext value={value}>
      {children}
      {sheetIds.length === 0 && overlay}
    </SheetStackContext>
  );
}

/** Registers a sheet while it is mounted. `overlay` is null unless the sheet is the topmost. */
export function useSheetRegistration() {
  const sheetId = useId();
  const { sheetIds, setSheetIds, overlay } = useContext(SheetStackContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return { sheetId, overlay: sheetIds.at(-1) === sheetId ? overlay : null };
}

/** Tells whether a sheet is open above the calling component. */
export function useIsCovered() {
  return useContext(SheetStackContext).sheetIds.at(-1) !== useContext(SheetIdContext);
}
