import { useState } from 'react';

import { toast, toastFailure } from '@Components/Toasts/toast';
import { clock } from '@Services/Clock/clock';
import { pickFile } from '@Services/Transfer/files';
import type { CalendarImport } from '@Services/Transfer/ics/readCalendar';
import { readFile } from '@Services/Transfer/readFile';
import { Refusal } from '@Services/Transfer/Refusal';
import { planner } from '@Stores/planner';
import { clearColourFilter } from '@Stores/view';
import type { Contents, Task } from '@Types/records';
import { messageOf } from '@Utils/text';

import { taskCountWords } from './contentsWords';

const TASKS_PER_PAUSE = 250;

export type ImportStep =
  | { step: 'working'; doing: string; fraction: number }
  | { step: 'backup'; fileName: string; contents: Contents }
  | { step: 'calendar'; fileName: string; calendar: CalendarImport }
  | { step: 'refused'; headline: string; detail?: string };

/** Pick a file, check all of it, confirm, then replace or add: all or nothing. */
export function useImport() {
  const [state, setState] = useState<ImportStep | null>(null);
  const refuse = (error: unknown) =>
    setState(
      error instanceof Refusal
        ? { step: 'refused', headline: error.headline, detail: error.detail }
        : { step: 'refused', headline: messageOf(error) },
    );

  /** Lets the screen draw the progress before the work goes on. */
  const report = (doing: string, fraction: number) =>
    new Promise<void>((resolve) => {
      setState({ step: 'working', doing, fraction });
      setTimeout(resolve);
    });

  async function pick(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    const onProgress = (fraction: number) => report('Checking the file', fraction);
    await onProgress(0);
    const { taskIndex, settings } = planner().store.getState();
    const read = await readFile(file.bytes, { taskIndex, settings, now: clock.now() }, onProgress);
    setState(
      'calendar' in read
        ? { step: 'calendar', fileName: file.name, ...read }
        : { step: 'backup', fileName: file.name, ...read },
    );
  }

  function finish(verb: string, tasks: readonly Task[]): void {
    const { store, requestPermission } = planner();
    clearColourFilter();
    setState(null);
    toast(`${verb} ${taskCountWords(tasks)}`);
    if (tasks.length > 0 && store.getState().permission?.notifications === 'undetermined') {
      requestPermission().catch(toastFailure);
    }
  }

  async function replace(contents: Contents): Promise<void> {
    const { tasks } = contents;
    await report('Importing', 0);
    await planner().replaceAll(contents, (written) =>
      written % TASKS_PER_PAUSE === 0 ? report('Importing', written / tasks.length) : undefined,
    );
    finish('Imported', tasks);
  }

  async function add({ tasks, states }: CalendarImport): Promise<void> {
    await report('Adding tasks', 0);
    await planner().addTasks({ tasks, states });
    finish('Added', tasks);
  }

  return {
    state,
    pick: () => void pick().catch(refuse),
    replace: (contents: Contents) => void replace(contents).catch(refuse),
    add: (calendar: CalendarImport) => void add(calendar).catch(refuse),
    close: () => setState(null),
  };
}
