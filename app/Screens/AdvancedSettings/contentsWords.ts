import type { Task } from '@Types/records';
import { counted } from '@Utils/text';

/** The parts of a split series are one task to the person who made it. */
export const taskCountWords = (tasks: readonly Task[]): string =>
  counted(new Set(tasks.map((task) => task.seriesId)).size, 'task');
