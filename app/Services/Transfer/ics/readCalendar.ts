import { newDetails } from '@Constants/defaults';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import { limitPassedBy, limitWords, STATE_LIMIT, TASK_LIMIT } from '@Services/Storage/capacity';
import type { OccurrenceState, Settings, Task } from '@Types/records';
import type { Moment } from '@Types/time';

import type { ProgressListener } from '../fileTypes';
import { overLimit, Refusal } from '../Refusal';
import { calendarsIn, type Component } from './components';
import { type Item, readItem, titleIn } from './items';
import { NewTasks } from './NewTasks';
import { textOf } from './properties';
import { LeftOut, type Remark } from './remarks';
import { addRepeat } from './repeats';
import { knownUids } from './uids';
import { WorkBudget } from './WorkBudget';
import { FileZones } from './zones';

const UIDS_PER_REPORT = 200;
const LONGEST_UID = 300;

export interface CalendarImport {
  tasks: Task[];
  states: OccurrenceState[];
  /** Items that are over. */
  finishedCount: number;
  /** Items that the app already has. */
  knownCount: number;
  remarks: Remark[];
}

const isReplacement = (component: Component) => component.lines['RECURRENCE-ID'] !== undefined;

/** An item with no UID gets one from what it says, so that a second import knows it too. */
const uidOf = (component: Component) =>
  (
    textOf(component, 'UID') ||
    ['DTSTART', 'DUE', 'RRULE', 'SUMMARY'].map((name) => component.lines[name] ?? '').join('|')
  ).slice(0, LONGEST_UID);

/** Of the copies of an item, the latest revision. Some apps give different events one UID. */
function latestOf(components: Component[], identifiedBy: string[]): Component[] {
  const sequenceOf = (component: Component) => Number(textOf(component, 'SEQUENCE')) || 0;
  const newest = identifiedBy.includes('RECURRENCE-ID')
    ? null
    : components.reduce((most, each) => Math.max(most, sequenceOf(each)), 0);
  const revisions = components
    .filter((each) => newest === null || sequenceOf(each) >= newest)
    .sort((a, b) => sequenceOf(a) - sequenceOf(b));
  const keyOf = (each: Component) => identifiedBy.map((name) => each.lines[name]).join();
  return [...new Map(revisions.map((each) => [keyOf(each), each])).values()];
}

const isRepeating = ({ component: { lines } }: Item) =>
  Boolean(lines.RRULE ?? lines.RDATE ?? lines.EXDATE);

/** Some apps leave out of a changed instance the words that did not change. */
function withWordsOf({ lines }: Component, replacement: Component): Component {
  const { SUMMARY, DESCRIPTION, LOCATION } = lines;
  return { ...replacement, lines: { SUMMARY, DESCRIPTION, LOCATION, ...replacement.lines } };
}

/** Each of these is sure to be a task, so too many can be refused before any is worked out. */
const isEndless = ({ lines }: Component) => lines.RRULE?.some((line) => !/UNTIL|COUNT/i.test(line));

const tooManyTasks = () => overLimit(limitWords(TASK_LIMIT, 'tasks'));

function byUid(components: Component[]): Map<string, Component[]> {
  const groups = new Map<string, Component[]>();
  for (const component of components) {
    if (!['VEVENT', 'VTODO', 'VJOURNAL'].includes(component.kind)) continue;
    const uid = uidOf(component);
    const group = groups.get(uid) ?? [];
    group.push(component);
    groups.set(uid, group);
  }
  return groups;
}

/** What importing an iCalendar file would add. Throws a `Refusal` if none of it can be read. */
export async function readCalendar(
  bytes: Uint8Array,
  { taskIndex, settings, now }: { taskIndex: TaskIndex; settings: Settings; now: Moment },
  onProgress?: ProgressListener,
): Promise<CalendarImport> {
  const calendars = calendarsIn(bytes);
  if (calendars.some((calendar) => textOf(calendar, 'VERSION') === '1.0')) {
    throw new Refusal(
      'unknown',
      'It is in the old vCalendar format. Export it as iCalendar (.ics).',
    );
  }
  const components = calendars.flatMap(({ children }) => children);
  if (components.filter(isEndless).length > TASK_LIMIT) throw tooManyTasks();
  const repeatsFromDue = calendars.some((each) => textOf(each, 'PRODID').includes('TASKS.ORG'));
  const budget = new WorkBudget();
  const zones = new FileZones(components, now.zone, budget);
  const defaults = newDetails(settings);
  const isKnown = knownUids(taskIndex);
  const result: CalendarImport = {
    tasks: [],
    states: [],
    finishedCount: 0,
    knownCount: 0,
    remarks: [],
  };

  function read(component: Component): Item {
    if (component.kind === 'VJOURNAL') throw new LeftOut('notATask');
    return readItem(component, zones, repeatsFromDue);
  }

  /** Adds all that `component` becomes, or names it. */
  function add(uid: string, component: Component, replacements: Component[]): void {
    budget.beginItem();
    const added = new NewTasks(uid, defaults, now);
    try {
      const item = read(component);
      if (item.isCancelled) {
        if (item.endsAt > now.wall || item.isTodo || isRepeating(item))
          throw new LeftOut('cancelled');
      } else if (
        item.start &&
        item.completedAt === null &&
        (isRepeating(item) || replacements.length > 0)
      ) {
        const others = replacements.map((each) => read(withWordsOf(component, each)));
        addRepeat(item, item.start, others, { added, zones, budget });
      } else added.addOnce(item);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      const kind = error instanceof LeftOut ? error.kind : 'unreadable';
      return void result.remarks.push({ kind, title: titleIn(component) });
    }
    if (added.tasks.length + added.remarks.length === 0) result.finishedCount += 1;
    added.tasks.forEach((task) => result.tasks.push(task));
    added.states.forEach((state) => result.states.push(state));
    added.remarks.forEach((remark) => result.remarks.push(remark));
    if (result.tasks.length > TASK_LIMIT) throw tooManyTasks();
    if (result.states.length > STATE_LIMIT) {
      throw overLimit(limitWords(STATE_LIMIT, 'changed instances'));
    }
  }

  const groups = byUid(components);
  let done = 0;
  for (const [uid, group] of groups) {
    if (done++ % UIDS_PER_REPORT === 0) await onProgress?.((done - 1) / groups.size);
    if (isKnown(uid)) {
      result.knownCount += 1;
      continue;
    }
    const replacements = latestOf(group.filter(isReplacement), ['RECURRENCE-ID']);
    const mains = latestOf(
      group.filter((each) => !isReplacement(each)),
      ['DTSTART', 'DUE', 'SUMMARY'],
    );
    // An invitation to single instances comes without the repeat that they belong to.
    if (mains.length === 0) for (const each of replacements) add(uid, each, []);
    mains.forEach((main, index) => add(uid, main, index === 0 ? replacements : []));
  }
  const limit = limitPassedBy([...taskIndex.all().map(({ task }) => task), ...result.tasks]);
  if (limit) throw overLimit(`${limit}, with the tasks that you already have`);
  return result;
}
