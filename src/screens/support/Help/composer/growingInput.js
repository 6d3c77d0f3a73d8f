export const GROWING_INPUT_PROPS = { multiline: true };
