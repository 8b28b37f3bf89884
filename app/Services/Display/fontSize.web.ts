const DEFAULT_REM = 16;

/** In rem, so that text follows the browser's text size as it follows a phone's. */
export function fontSize(size: number, maxScale?: number): string {
  const scaled = `${size / DEFAULT_REM}rem`;
  return maxScale ? `min(${scaled}, ${size * maxScale}px)` : scaled;
}
