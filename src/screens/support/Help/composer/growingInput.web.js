// Unlike a native multiline input, a textarea keeps its height unless it is told to grow.
export const GROWING_INPUT_PROPS = { multiline: true, style: { fieldSizing: "content" } };
