/** A phone scales text itself, up to the `maxFontSizeMultiplier` that a Text gives. */
export const fontSize: (size: number, maxScale?: number) => number = (size) => size;
