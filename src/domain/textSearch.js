const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Folds case, accents and full-width forms. */
export function normalizeSearchText(text) {
  return text.normalize("NFKD").replace(COMBINING_MARKS, "").toLowerCase();
}

/** Returns a predicate that accepts normalised text containing every word of `query`. */
export function createTextMatcher(query) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
