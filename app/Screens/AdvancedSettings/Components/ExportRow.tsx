import { attempt, toast } from '@Components/Toasts/toast';
import { LinkRow } from '@Components/ui/LinkRow';
import { dayText } from '@Planner/time/text';
import { clock } from '@Services/Clock/clock';
import { writeBackup } from '@Services/Transfer/backup/writeBackup';
import { shareBackup } from '@Services/Transfer/backupFiles';
import { planner } from '@Stores/planner';

import { taskCountWords } from '../contentsWords';

async function exportAll(): Promise<void> {
  const contents = await planner().exportContents();
  const now = clock.now();
  const shared = await shareBackup(writeBackup(contents, now), `planner-${dayText(now.day)}.json`);
  if (shared) toast(`Exported ${taskCountWords(contents.tasks)}`);
}

export const ExportRow = () => (
  <LinkRow icon="share-outline" label="Export" onPress={() => attempt(exportAll)} />
);
