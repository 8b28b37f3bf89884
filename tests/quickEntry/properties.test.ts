import fc from 'fast-check';

import { readQuickEntry } from '@Planner/quickEntry';
import { FAMILIES } from '@Planner/quickEntry/findPhrases';
import { sourceOf } from '@Planner/quickEntry/scan';
import { readDay, readMinute, readWall, wallText } from '@Planner/time/text';

import { LABELLED } from './labelled';

const RUNS = { numRuns: 1500 };
const wordsOf = (text) => text.match(/[\p{L}\p{N}]+/gu) ?? [];

const labelledText = fc.constantFrom(...LABELLED.map(({ text }) => text));
const knownWord = fc.constantFrom(...new Set(LABELLED.flatMap(({ text }) => text.split(' '))));
const fragment = fc
  .tuple(labelledText, fc.nat(6))
  .map(([text, from]) => text.split(' ').slice(from).join(' '));
const gap = fc.constantFrom(' ', ' ', ' ', ' ', ', ', ' - ', '\n', '  ', '', ' (', ') ', '"');
const piece = fc.oneof(
  knownWord,
  fragment,
  fc.nat(3000).map(String),
  fc.string({ unit: 'binary' }),
);
const mixture = (maxLength) =>
  fc
    .array(fc.tuple(piece, gap), { maxLength, size: 'max' })
    .map((pairs) => pairs.flat().join('').slice(0, 1000));
const anyText = fc.oneof(
  { arbitrary: mixture(4), weight: 6 },
  { arbitrary: fc.tuple(labelledText, fc.nat(50)).map(([text, n]) => text.slice(0, n)), weight: 2 },
  { arbitrary: mixture(120), weight: 1 },
  { arbitrary: fc.string({ unit: 'binary', maxLength: 1000, size: 'max' }), weight: 1 },
);
const anyNow = fc
  .integer({ min: readWall('2026-01-01T00:00'), max: readWall('2033-01-01T00:00') })
  .map(wallText);
const anyOrder = fc.constantFrom('dmy', 'mdy');

const always = (check) =>
  fc.assert(
    fc.property(anyText, anyNow, anyOrder, (text, now, order) => {
      check(readQuickEntry(text, now, order), text, now, order);
    }),
    RUNS,
  );

test('every word is in the title or in one chip', () => {
  always(({ title, chips }, text) => {
    const accounted = [title, ...chips.map((chip) => chip.text)].flatMap(wordsOf);
    expect(accounted.sort()).toEqual(wordsOf(text).sort());
  });
});

test('a field is filled exactly when a chip says so', () => {
  always((entry) => {
    const filled = ['date', 'repeat', 'time', 'until'].filter(
      (field) => entry[field] !== null && entry[field] !== 'none',
    );
    expect([...new Set(entry.chips.flatMap(({ fields }) => fields))].sort()).toEqual(filled);
  });
});

test('dates are real, never past, and end no earlier than they start', () => {
  always(({ date, time, until, repeat }, _text, now) => {
    const today = now.slice(0, 10);
    if (time) expect(readMinute(time)).not.toBeNull();
    if (date) expect(readDay(date)).toBeGreaterThanOrEqual(readDay(today));
    if (until) {
      expect(readDay(until)).toBeGreaterThanOrEqual(readDay(date ?? today));
      expect(repeat).not.toBe('none');
    }
  });
});

test('the words of a removed chip return to the title', () => {
  always(({ chips }, text, now, order) => {
    for (const chip of chips) {
      const after = readQuickEntry(text, now, order, [chip.text]);
      expect(after.chips.map((other) => other.text)).not.toContain(chip.text);
      expect(wordsOf(after.title)).toEqual(expect.arrayContaining(wordsOf(chip.text)));
    }
  });
});

test.each(['1', '1 ', ' ', '(', 'mon ', 'every ', 'in 1h ', '1/', '"', 'at 5 ', '1st and '])(
  '"%s" repeated to 1,000 characters loses no word',
  (unit) => {
    const text = unit.repeat(1000).slice(0, 1000);
    const { title, chips } = readQuickEntry(text, '2027-01-06T10:20');
    expect([title, ...chips.map((chip) => chip.text)].flatMap(wordsOf).sort()).toEqual(
      wordsOf(text).sort(),
    );
  },
);

test('a cue never hides a text from a rule that would match it', () => {
  const isHeard = (text) => {
    const { folded } = sourceOf(text);
    return FAMILIES.every(
      ({ cue, rules }) =>
        !cue || cue.test(folded) || rules.every(({ pattern }) => ` ${folded}`.search(pattern) < 0),
    );
  };
  expect(LABELLED.filter(({ text }) => !isHeard(text))).toEqual([]);
  fc.assert(fc.property(anyText, isHeard), RUNS);
});
