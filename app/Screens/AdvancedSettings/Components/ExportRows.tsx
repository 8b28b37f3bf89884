import { useRef, useState } from 'react';

import { attempt, toast } from '@Components/Toasts/toast';
import { AppText } from '@Components/ui/AppText';
import { LinkRow } from '@Components/ui/LinkRow';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { nearDayWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import { dayText } from '@Planner/time/text';
import { toWall } from '@Planner/time/zone';
import { clock } from '@Services/Clock/clock';
import { ignoreErrors } from '@Services/Storage/keyValue';
import { writeBackup } from '@Services/Transfer/backup/writeBackup';
import { shareFile } from '@Services/Transfer/files';
import { BACKUP_FILE, CALENDAR_FILE } from '@Services/Transfer/fileTypes';
import { writeCalendar } from '@Services/Transfer/ics/writeCalendar';
import { planner } from '@Stores/planner';
import type { Instant, Moment } from '@Types/time';

import { taskCountWords } from '../contentsWords';

const share = (text: string, { extension, mimeType }: typeof BACKUP_FILE, now: Moment) =>
  shareFile(text, `planner-${dayText(now.day)}.${extension}`, mimeType);

/** Resolves to when it was made, or null if it was not shared. */
async function exportBackup(): Promise<Instant | null> {
  const contents = await planner().exportContents();
  const now = clock.now();
  const lastExportAt = now.instant;
  const text = writeBackup({ ...contents, settings: { ...contents.settings, lastExportAt } }, now);
  if (!(await share(text, BACKUP_FILE, now))) return null;
  // An export matters most when storage is full, so it does not depend on this write.
  ignoreErrors(() => void planner().updateSettings({ lastExportAt }));
  toast(`Exported ${taskCountWords(contents.tasks)}`);
  return lastExportAt;
}

async function exportCalendar(): Promise<void> {
  const contents = await planner().exportContents();
  // The format does not allow a calendar with nothing in it.
  if (contents.tasks.length === 0) return toast('There are no tasks to export yet', 'warning');
  const now = clock.now();
  if (await share(writeCalendar(contents, now), CALENDAR_FILE, now)) {
    toast(`Exported ${taskCountWords(contents.tasks)} as a calendar`);
  }
}

function LastExport({ at }: { at: Instant | null }) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const time = at === null ? null : toWall(at, now.zone);
  return (
    <AppText size="small" tone="muted">
      {time === null
        ? 'Not exported yet. An export is your only backup.'
        : `Last export: ${nearDayWords(dayOf(time), now.day, formats)} at ${formats.time(time)}`}
    </AppText>
  );
}

export function ExportRows() {
  const storedAt = usePlanner((state) => state.settings.lastExportAt);
  /** The time of an export that there was no room to record. */
  const [unstoredAt, setUnstoredAt] = useState<Instant | null>(null);
  const isBusy = useRef(false);

  /** A second tap would remove the file that the first is sharing. */
  function run(work: () => Promise<void>): void {
    if (isBusy.current) return;
    isBusy.current = true;
    attempt(() => work().finally(() => (isBusy.current = false)));
  }

  async function backUp(): Promise<void> {
    const at = await exportBackup();
    if (at === null) return;
    setUnstoredAt(planner().store.getState().settings.lastExportAt === at ? null : at);
  }

  return (
    <>
      <LastExport at={unstoredAt ?? storedAt} />
      <LinkRow icon="share-outline" label="Export" onPress={() => run(backUp)} />
      <LinkRow
        icon="calendar-outline"
        label="Export calendar"
        onPress={() => run(exportCalendar)}
      />
    </>
  );
}
