import { useState } from 'react';

import { toast, toastFailure } from '@Components/Toasts/toast';
import { clock } from '@Services/Clock/clock';
import { readBackup } from '@Services/Transfer/backup/readBackup';
import { pickBackup } from '@Services/Transfer/backupFiles';
import { planner } from '@Stores/planner';
import { clearColourFilter } from '@Stores/view';
import type { Contents } from '@Types/records';
import { messageOf } from '@Utils/text';

import { taskCountWords } from './contentsWords';

const TASKS_PER_PAUSE = 250;

export type ImportStep =
  | { step: 'working'; doing: string; fraction: number }
  | { step: 'confirming'; fileName: string; contents: Contents }
  | { step: 'refused'; cause: string };

/** Pick, check everything, confirm, then replace all or nothing. */
export function useImport() {
  const [state, setState] = useState<ImportStep | null>(null);
  const refuse = (error: unknown) => setState({ step: 'refused', cause: messageOf(error) });

  /** Lets the screen draw the progress before the work goes on. */
  const report = (doing: string, fraction: number) =>
    new Promise<void>((resolve) => {
      setState({ step: 'working', doing, fraction });
      setTimeout(resolve);
    });

  async function pick(): Promise<void> {
    const file = await pickBackup();
    if (!file) return;
    const contents = await readBackup(file.text, clock.now(), (fraction) =>
      report('Checking the file', fraction),
    );
    setState({ step: 'confirming', fileName: file.name, contents });
  }

  async function replace(contents: Contents): Promise<void> {
    const { replaceAll, store, requestPermission } = planner();
    const { tasks } = contents;
    await report('Importing', 0);
    await replaceAll(contents, (written) =>
      written % TASKS_PER_PAUSE === 0 ? report('Importing', written / tasks.length) : undefined,
    );
    clearColourFilter();
    setState(null);
    toast(`Imported ${taskCountWords(tasks)}`);
    if (tasks.length > 0 && store.getState().permission?.notifications === 'undetermined') {
      requestPermission().catch(toastFailure);
    }
  }

  return {
    state,
    pick: () => void pick().catch(refuse),
    replace: (contents: Contents) => void replace(contents).catch(refuse),
    close: () => setState(null),
  };
}
