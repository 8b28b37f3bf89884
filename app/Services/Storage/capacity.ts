// What the app will hold. An import has the same limits, so any export can be imported again.
import { PLAN_DAYS } from '@Constants/limits';
import { countBefore } from '@Planner/recurrence';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import { MINUTES_PER_DAY } from '@Planner/time';
import type { Task } from '@Types/records';

export const TASK_LIMIT = 30_000;

/** A hundred answers a day for 27 years. Only an import checks this, so no tick is refused. */
export const STATE_LIMIT = 1_000_000;

/** A year of each task's rings is held in memory, so these decide how much the plans take. */
const ringsInFirstYear = (task: Task) =>
  countBefore(task, task.startAt + PLAN_DAYS * MINUTES_PER_DAY) * (1 + task.earlyAlerts.length);

const LIMITS = [
  { most: TASK_LIMIT, unit: 'tasks', sizeOf: () => 1 },
  { most: 4_000_000, unit: 'alarms a year', sizeOf: ringsInFirstYear },
  {
    most: 5_000_000,
    unit: 'characters of titles and notes',
    sizeOf: ({ title, notes }: Task) => title.length + (notes?.length ?? 0),
  },
];

const sum = (tasks: readonly Task[], sizeOf: (task: Task) => number) =>
  tasks.reduce((total, task) => total + (task.deletedAt === null ? sizeOf(task) : 0), 0);

/** "30,000 tasks" */
export const limitWords = (most: number, unit: string): string =>
  `${most.toLocaleString('en-GB')} ${unit}`;

/** The first limit that these tasks pass, in words. */
export function limitPassedBy(tasks: readonly Task[]): string | undefined {
  const limit = LIMITS.find(({ most, sizeOf }) => sum(tasks, sizeOf) > most);
  return limit && limitWords(limit.most, limit.unit);
}

/** Throws if saving `saved` would grow the data past a limit. Data over one can still shrink. */
export function refuseGrowthPastCapacity(taskIndex: TaskIndex, saved: readonly Task[]): void {
  const replaced = saved.flatMap(({ id }) => taskIndex.get(id)?.task ?? []);
  for (const { most, unit, sizeOf } of LIMITS) {
    let total = sum(saved, sizeOf) - sum(replaced, sizeOf);
    if (total <= 0) continue;
    taskIndex.all().forEach(({ task }) => (total += sizeOf(task)));
    if (total > most) {
      throw new Error(
        `Planner holds up to ${limitWords(most, unit)}, so nothing was changed. Delete some tasks to make room.`,
      );
    }
  }
}
