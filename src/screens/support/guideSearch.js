import { createTextMatcher, normalizeSearchText } from "../../domain/textSearch";
import { GUIDES } from "./links";

/** Returns every guide with its text in the language of `t`. */
export function listGuides(t) {
  return Object.entries(GUIDES).map(([id, guide]) => {
    const { steps, keywords, ...text } = t(`guides.${id}`, { returnObjects: true });
    return { id, ...guide, ...text, steps: Object.values(steps), keywords: keywords.split(",") };
  });
}

/** Returns the guides whose keywords occur in the sentence `text`, best match first. */
export function suggestGuides(guides, text) {
  const normalizedText = normalizeSearchText(text);
  // Keywords are matched as substrings, because Chinese puts no spaces between words.
  const countMatchedCharacters = ({ keywords }) =>
    keywords.filter((keyword) => normalizedText.includes(keyword)).join("").length;
  return guides
    .filter((guide) => countMatchedCharacters(guide) > 0)
    .sort((first, second) => countMatchedCharacters(second) - countMatchedCharacters(first));
}

/** Returns the suggestions for `query`, then the other guides that contain all of its words. */
export function searchGuides(guides, query) {
  const isMatch = createTextMatcher(query);
  const textMatches = guides.filter(({ title, summary, steps, tip }) =>
    isMatch(normalizeSearchText([title, summary, ...steps, tip].join(" "))),
  );
  return [...new Set([...suggestGuides(guides, query), ...textMatches])];
}
