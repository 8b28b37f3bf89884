const PLAIN = /^[ -~]*$/;

/** Letters that Unicode does not split into a base and an accent, and curly apostrophes. */
const SIMPLER: Record<string, string> = {
  Æ: 'AE',
  Œ: 'OE',
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  ẞ: 'SS',
  '‘': "'",
  '’': "'",
};
const TO_SIMPLIFY = new RegExp(`[${Object.keys(SIMPLER).join('')}\\p{M}]`, 'gu');

/** For comparing text whatever its case or accents. Upper case also makes "ß" and "ss" alike. */
export function folded(text: string): string {
  if (PLAIN.test(text)) return text.toUpperCase();
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(TO_SIMPLIFY, (letter) => SIMPLER[letter] ?? '');
}
