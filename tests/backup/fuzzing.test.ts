import fc from 'fast-check';

import { readBackup } from '@Services/Transfer/backup/readBackup';
import { writeBackup } from '@Services/Transfer/backup/writeBackup';
import { Refusal } from '@Services/Transfer/Refusal';

import { deleteStep, editStep, recordsOf, RUNS, takeStep, viewOf } from '../support/histories';
import { openWorld } from '../support/world';
import { fixture } from './files';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

const TEXT = fixture('backup-v1.json');

/** Resolves to whether the file was accepted, having checked all that follows from either answer. */
async function tryImport(text, step) {
  const world = await openWorld('2027-03-10T07:00');
  const now = world.clock.now();
  const contents = await readBackup(text, now).catch((error) => {
    expect(error).toBeInstanceOf(Refusal);
    expect(error.message.length).toBeLessThan(700);
  });
  if (!contents) return false;

  await world.planner.replaceAll(contents);
  await world.launch();
  expect(world.state).toMatchObject({
    unreadableCount: 0,
    armingFails: false,
    taskIndex: { size: contents.tasks.length },
  });
  expect(world.rings).toEqual([]);
  if (step) await takeStep(world, step);
  const before = [recordsOf(world), viewOf(world, 60)];
  const exported = writeBackup(await world.planner.exportContents(), now);
  await world.planner.replaceAll(await readBackup(exported, now));
  expect([recordsOf(world), viewOf(world, 60)]).toEqual(before);
  return true;
}

/** Also checks that the cases reach both answers. */
async function fuzz(cases, numRuns) {
  const answers = new Set();
  const property = fc.asyncProperty(cases, async ([text, step]) => {
    answers.add(await tryImport(text, step));
  });
  await fc.assert(property, { numRuns });
  expect(answers.size).toBe(2);
}

/** Every object or list in the file with each of its keys. */
const slotsOf = (holder) =>
  Object.entries(holder).flatMap(([key, value]) => [
    [holder, key],
    ...(value instanceof Object ? slotsOf(value) : []),
  ]);

const valueAt = ([holder, key]) => holder[key];
const SLOTS = slotsOf(JSON.parse(TEXT));
const slot = fc.nat(SLOTS.length - 1);

const EDGES = [
  ...[undefined, null, '', ' ', 0, -1, 1.5, 31, 1e308, true, [], {}, '__proto__', '\uD800', '#abc'],
  ...['1900-01-01', '2999-12-31', '1900-01-01T00:00', '2999-12-31T23:59', '2027-03-28T01:30'],
  ...['1900-01-01T00:00:00Z', '1900-01-01T00:00+14:00', '2999-12-31T23:59:59.999Z'],
];
const anyValue = fc.oneof(
  fc.constantFrom(...EDGES),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

/** `valueFor` gives the new value of a slot from its key. */
function withChanges(changes) {
  const file = JSON.parse(TEXT);
  const slots = slotsOf(file);
  for (const [index, valueFor] of changes) {
    const [holder, key] = slots[index];
    holder[key] = valueFor(key);
  }
  return JSON.stringify(file);
}

test('a file with any values in any fields is imported whole or refused with a cause', () => {
  const change = fc.tuple(
    slot,
    anyValue.map((value) => () => value),
  );
  return fuzz(
    fc.tuple(fc.array(change, { minLength: 1, maxLength: 2 }).map(withChanges)),
    RUNS * 10,
  );
});

test('so is one whose values are swapped between records, and it can then be edited', () => {
  const kindOf = (key) =>
    /^(id|taskId|seriesId)$/.test(key)
      ? 'id'
      : /^(startAt|occurrenceAt|overrideAt|activeFrom)$/.test(key)
        ? 'time'
        : key;
  const borrowed = (nth) => (key) => {
    const alike = SLOTS.filter(([, other]) => kindOf(other) === kindOf(key));
    return valueAt(alike[nth % alike.length]);
  };
  const change = fc.tuple(slot, fc.nat(40).map(borrowed));
  const text = fc.array(change, { minLength: 2, maxLength: 12 }).map(withChanges);
  const step = fc.oneof(editStep('future', 'occurrence'), deleteStep('future', 'task'));
  return fuzz(fc.tuple(text, step), RUNS * 4);
});

test('so is one with characters dropped, added or changed', () => {
  const splice = fc.tuple(fc.nat(TEXT.length), fc.nat(3), fc.string({ maxLength: 2 }));
  const text = splice.map(
    ([at, dropped, added]) => TEXT.slice(0, at) + added + TEXT.slice(at + dropped),
  );
  return fuzz(fc.tuple(text), RUNS * 8);
});

test('a file cut short anywhere is refused', async () => {
  const now = (await openWorld('2027-03-10T07:00')).clock.now();
  for (let length = 1; length < TEXT.trimEnd().length; length += 7) {
    await expect(readBackup(TEXT.slice(0, length), now)).rejects.toThrow(
      'This backup is incomplete',
    );
  }
});
