/** A phone delivers key events only to a focused text input. */
export function useKeyDown() {}
