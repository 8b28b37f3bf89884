import { LinkRow } from '@Components/LinkRow';
import { attempt, toast } from '@Components/Toasts/toast';
import { dayText } from '@Planner/timeText';
import { shareBackup } from '@Services/Backup/backupFiles';
import { writeBackup } from '@Services/Backup/writeBackup';
import { clock } from '@Services/Clock/clock';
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
