import { listActiveVariants } from "../products";
import { normalizeSearchText } from "../textSearch";
import { filterByAttrs, listOptions } from "../variantMatrix";

const WORD_SEPARATORS = /[\s/,;:()[\]·–-]+/;
const CHINESE_CHARACTER = /[\u3400-\u9fff]/g;

/**
 * Returns the variant of `product` that a delivery note's line names, or null unless exactly one
 * fits. `noteSize` is the label of the line's size column, if the note has them.
 */
export function findNoteVariant({ noteName, noteSize }, product) {
  const variants = listActiveVariants(product);
  const optionText = normalizeWords(noteName).replace(normalizeWords(product.name), " ");
  const sizes = listOptions(variants, "size");
  const colors = listOptions(variants, "color");
  const size =
    noteSize && sizes.some(Boolean)
      ? findMentionedOption(sizes, normalizeWords(noteSize))
      : chooseOption(sizes, optionText);
  const color = chooseOption(colors, optionText);
  const matches = filterByAttrs(variants, { size, color });
  return matches.length === 1 ? matches[0] : null;
}

function chooseOption(options, text) {
  return options.length === 1 ? options[0] : findMentionedOption(options, text);
}

/** "Light blue" mentions only itself, although it contains "Blue". */
function findMentionedOption(options, text) {
  const mentions = options.filter((option) => option && text.includes(normalizeWords(option)));
  return mentions.find((option) =>
    mentions.every((other) => normalizeWords(option).includes(normalizeWords(other))),
  );
}

/** Returns the words of `text`, each between spaces. A Chinese character is a word; 2XL is XXL. */
function normalizeWords(text) {
  const words = normalizeSearchText(text)
    .replace(CHINESE_CHARACTER, " $& ")
    .replace(/\b([2-6])x(?=[sl]\b)/g, (_match, count) => "x".repeat(count))
    .split(WORD_SEPARATORS);
  return ` ${words.filter(Boolean).join(" ")} `;
}
