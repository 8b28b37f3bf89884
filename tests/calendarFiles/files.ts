import { wallText } from '@Planner/time/text';
import { readCalendar } from '@Services/Transfer/ics/readCalendar';

import { openWorld } from '../support/world';

/** A Wednesday. */
export const NOW = '2027-01-06T10:20';

const block = (kind, lines) => [`BEGIN:${kind}`, ...lines, `END:${kind}`].join('\r\n');
const item =
  (kind) =>
  (title, ...lines) =>
    block(kind, [`UID:${title.split(' ')[0]}`, `SUMMARY:${title}`, ...lines]);

/** Its UID is the first word of its title. */
export const event = item('VEVENT');
export const todo = item('VTODO');
export const alarm = (trigger, action = 'DISPLAY') =>
  block('VALARM', [`ACTION:${action}`, `TRIGGER${trigger}`]);
export const calendar = (...items) => `${block('VCALENDAR', ['VERSION:2.0', ...items])}\r\n`;

export const preview = (world, file) =>
  readCalendar(Buffer.from(file), { ...world.state, now: world.clock.now() });

/** A new install with the file imported. */
export async function imported(file, zoneId = 'Europe/London') {
  const world = await openWorld(NOW, { zoneId });
  const result = await preview(world, file);
  await world.planner.addTasks(result);
  return {
    ...result,
    world,
    named: result.remarks.map(({ kind, title }) => `${title}: ${kind}`),
    /** "2027-01-07T09:00", from the start of 2027. */
    times: (days = 366) =>
      world.occurrencesOn('2027-01-01', days).map(({ dueAt }) => wallText(dueAt)),
    lines: (days = 366) => world.linesOn('2027-01-01', days),
  };
}
