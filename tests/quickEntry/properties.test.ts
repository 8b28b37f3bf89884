import fc from 'fast-check';

import {
  EARLY_ALERT_LIMIT,
  LONGEST_LEAD_MINUTES,
  SHORTEST_LEAD_MINUTES,
  TIMES_PER_DAY_LIMIT,
} from '@Constants/limits';
import { FAMILIES } from '@Planner/quickEntry/findPhrases';
import { scan } from '@Planner/quickEntry/scan';
import { sourceOf } from '@Planner/quickEntry/source';
import { nextTime } from '@Planner/recurrence';
import { timeOn } from '@Planner/time';
import { readDay, readWall, wallText } from '@Planner/time/text';

import { LABELLED } from './labelled';
import { momentAt, NOW, read, valuesText } from './summary';

const RUNS = { numRuns: 200 };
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
    fc.property(anyText, anyNow, anyOrder, (text, now, dateOrder) => {
      check(read(text, { now, dateOrder }), text, { now, dateOrder });
    }),
    RUNS,
  );

function expectNoWordLost({ title, chips }, text) {
  const titled = title === 'Reminder' && !text.includes(title) ? [] : [title];
  const accounted = [...titled, ...chips.map((chip) => chip.text)].flatMap(wordsOf);
  expect(accounted.sort()).toEqual(wordsOf(text).sort());
}

test('every word is in the title or in one chip', () => {
  always(expectNoWordLost);
});

test('whatever is read or offered can be saved, and is not on a past day', () => {
  always((entry, _text, { now }) => {
    const offered = entry.doubts.flatMap(({ offers }) => offers.map(({ values }) => values));
    for (const { day, time, recurrence, earlyAlerts } of [entry, ...offered]) {
      expect(day ?? Infinity).toBeGreaterThanOrEqual(readDay(now.slice(0, 10)));
      expect(Number.isInteger(time ?? 0) && time >= 0 && time < 1440).toBe(true);
      expect(earlyAlerts.length).toBeLessThanOrEqual(EARLY_ALERT_LIMIT);
      expect(
        earlyAlerts.filter((lead) => lead < SHORTEST_LEAD_MINUTES || lead > LONGEST_LEAD_MINUTES),
      ).toEqual([]);
      if (!recurrence) continue;
      const startAt = timeOn(day, time);
      expect(nextTime({ startAt, recurrence }, readWall(now) + 1)).toBe(startAt);
      expect(recurrence.times.length).toBeLessThanOrEqual(TIMES_PER_DAY_LIMIT);
    }
  });
});

test('accepting an offer gives the values that it showed', () => {
  const check = ({ doubts }, text, options) => {
    for (const { id, values } of doubts.flatMap(({ offers }) => offers)) {
      expect(valuesText(read(text, { ...options, accepted: [id] }))).toBe(valuesText(values));
    }
  };
  always(check);
  for (const { text, options } of LABELLED) check(read(text, options), text, options);
});

test('the words of a removed chip return to the title', () => {
  always(({ chips }, text, options) => {
    for (const chip of chips.slice(0, 3)) {
      const after = read(text, { ...options, keptInTitle: [chip.text] });
      expect(after.chips.map((other) => other.text)).not.toContain(chip.text);
    }
  });
});

test.each(['1', '1 ', ' ', '(', 'mon ', 'every ', 'in 1h ', '1/', '"', 'at 5 ', '1st and '])(
  '"%s" repeated to 1,000 characters loses no word',
  (unit) => {
    const text = unit.repeat(1000).slice(0, 1000);
    expectNoWordLost(read(text), text);
  },
);

test('a cue never hides a phrase from its rule', () => {
  const { wall: now, day: today, instant, zone } = momentAt(NOW);
  const reference = { now, today, baseDay: today, instant, zone, dateOrder: 'dmy' } as const;
  const uncued = FAMILIES.map(({ rules }) => ({ cue: /^/, rules }));
  const check = (text) => {
    const { folded } = sourceOf(text);
    expect(scan(folded, FAMILIES, reference)).toEqual(scan(folded, uncued, reference));
  };
  LABELLED.forEach(({ text }) => check(text));
  fc.assert(fc.property(anyText, check), RUNS);
});
