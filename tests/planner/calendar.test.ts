import fc from 'fast-check';

import { dayAfterPaging, dottedOf, pageAround } from '@Planner/queries/calendar';
import { dayText } from '@Planner/time/text';

import { day } from '../support/time';
import { openWorld } from '../support/world';

test.each([
  ['2027-01-06', 'month', 'mon', '2026-12-28', 35],
  ['2027-01-06', 'month', 'sun', '2026-12-27', 42],
  ['2027-02-28', 'month', 'mon', '2027-02-01', 28],
  ['2027-05-01', 'month', 'mon', '2027-04-26', 42],
  ['2027-01-03', 'week', 'mon', '2026-12-28', 7],
  ['2027-01-03', 'week', 'sun', '2027-01-03', 7],
  ['1969-12-31', 'week', 'mon', '1969-12-29', 7],
])('%s by %s from %s is on the page from %s of %i days', (date, span, weekStart, first, count) => {
  const { firstDay, dayCount } = pageAround(day(date), span, weekStart);
  expect([dayText(firstDay), dayCount]).toEqual([first, count]);
});

test.each([
  ['2027-01-06', 'week', -1, '2026-12-30'],
  ['2027-12-15', 'month', 1, '2028-01-15'],
  ['2027-01-31', 'month', 1, '2027-02-28'],
  ['2028-03-31', 'month', -1, '2028-02-29'],
  ['2027-01-31', 'month', 2, '2027-03-31'],
  ['1900-01-03', 'week', -1, '1900-01-01'],
  ['2200-12-15', 'month', 1, '2200-12-31'],
])('paging from %s by %s, %i on, selects %s', (date, span, steps, expected) => {
  expect(dayText(dayAfterPaging(day(date), span, steps))).toBe(expected);
});

test('a page is whole weeks around its day, and paging reaches its neighbours', () => {
  const days = fc.integer({ min: day('1900-03-01'), max: day('2200-10-31') });
  const spans = fc.constantFrom('month', 'week');
  fc.assert(
    fc.property(days, spans, fc.constantFrom('mon', 'sun'), (selected, span, weekStart) => {
      const { index, firstDay, dayCount } = pageAround(selected, span, weekStart);
      expect(new Date(dayText(firstDay)).getUTCDay()).toBe(weekStart === 'mon' ? 1 : 0);
      expect(dayCount % 7).toBe(0);
      expect(selected).toBeGreaterThanOrEqual(firstDay);
      expect(selected).toBeLessThan(firstDay + dayCount);
      for (const steps of [-1, 1]) {
        const next = pageAround(dayAfterPaging(selected, span, steps), span, weekStart);
        expect(next.index).toBe(index + steps);
      }
    }),
  );
});

test('paging back from a short month returns to the date that it left', () => {
  expect(dayText(dayAfterPaging(day('2027-02-28'), 'month', -1, 31))).toBe('2027-01-31');
});

test('the dots go to open tasks, then to rare ones, and to a task twice only when there is room', async () => {
  const world = await openWorld('2027-01-06T06:00');
  const dotted = (date) => dottedOf(world.occurrencesOn(date)).map(({ task }) => task.title);
  const recurrence = { frequency: 'daily', interval: 1, times: [420, 425, 430], end: null };
  await world.add('Drops', '2027-01-06T07:00', { recurrence });
  await world.add('Walk', '2027-01-06T08:00', { repeat: 'daily' });
  await world.add('Swim', '2027-01-06T09:00', { repeat: 'weekly' });
  await world.add('Dentist', '2027-01-06T14:00');
  await world.add('Birthday', '2027-01-06T18:00', { repeat: 'yearly' });
  expect(dotted('2027-01-06')).toEqual(['Swim', 'Dentist', 'Birthday']);
  expect(dotted('2027-01-07')).toEqual(['Drops', 'Drops', 'Walk']);
  await world.planner.markDone(world.refAt('2027-01-06T14:00'));
  expect(dotted('2027-01-06')).toEqual(['Drops', 'Swim', 'Birthday']);
});
