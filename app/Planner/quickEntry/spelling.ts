const NAMES =
  `monday tuesday wednesday thursday friday saturday sunday tomorrow tonight today january
  february april august september october november december`.split(/\s+/);

/** Words of their own that are one slip from a name. */
const REAL_WORDS = /^(?:sundae|sundry|toady|toddy|frida|augusta|auguste)$/;

/** Whether they differ by one letter or one swap, or in a long word by two letters together. */
function isSlipOf(word: string, name: string): boolean {
  let same = 0;
  while (same < word.length && word[same] === name[same]) same += 1;
  let [wordEnd, nameEnd] = [word.length, name.length];
  while (wordEnd > same && nameEnd > same && word[wordEnd - 1] === name[nameEnd - 1]) {
    wordEnd -= 1;
    nameEnd -= 1;
  }
  const differing = Math.max(wordEnd, nameEnd) - same;
  const isSwap = word[same] === name[same + 1] && word[same + 1] === name[same];
  return differing <= 1 || (differing === 2 && (isSwap || name.length >= 8));
}

/** The day or month that the word is a misspelling of. Beside a number, a rough likeness will do. */
export function respelt(word: string, isBesideNumber: boolean): string | undefined {
  const startsAlike = (name: string) =>
    isBesideNumber && name.startsWith(word.slice(0, 4)) && Math.abs(name.length - word.length) < 2;
  const like = NAMES.find(
    (name) => word[0] === name[0] && (isSlipOf(word, name) || startsAlike(name)),
  );
  return like && (NAMES.includes(word.replace(/s$/, '')) || REAL_WORDS.test(word))
    ? undefined
    : like;
}
