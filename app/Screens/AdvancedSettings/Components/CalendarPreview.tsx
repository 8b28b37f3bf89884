import { useState } from 'react';

import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { Card } from '@Components/ui/Card';
import { useFormats } from '@Hooks/useTheme';
import type { CalendarImport } from '@Services/Transfer/ics/readCalendar';
import { type Remark, type RemarkKind, REMARKS } from '@Services/Transfer/ics/remarks';
import { counted, quoted } from '@Utils/text';

const FIRST_NAMES = 5;
const MORE_NAMES = 100;

function RemarkCard({ text, remarks }: { text: string; remarks: Remark[] }) {
  const formats = useFormats();
  const [shown, setShown] = useState(FIRST_NAMES);
  const hidden = remarks.length - shown;
  return (
    <Card style={{ gap: 4 }}>
      {remarks.slice(0, shown).map(({ title, exactUntil }, index) => (
        <AppText key={index} size="small" strong>
          {quoted(title)}
          {exactUntil !== undefined && `, up to ${formats.dateWithYear(exactUntil)}`}
        </AppText>
      ))}
      {hidden > 0 && (
        <Button
          label={`Show ${Math.min(hidden, MORE_NAMES)} more`}
          kind="plain"
          onPress={() => setShown(shown + MORE_NAMES)}
        />
      )}
      <AppText size="small" tone="muted">
        {text}.
      </AppText>
    </Card>
  );
}

function summaryOf(fileName: string, { tasks, finishedCount, knownCount }: CalendarImport): string {
  return [
    `${quoted(fileName)} has ${tasks.length > 0 ? counted(tasks.length, 'task') : 'no tasks'} to add.`,
    finishedCount > 0 && `Left out: ${counted(finishedCount, 'finished item')} from the past.`,
    knownCount > 0 && `You already have ${counted(knownCount, 'item')} from it.`,
    tasks.length > 0 && 'Your own tasks stay as they are.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface Props {
  fileName: string;
  calendar: CalendarImport;
  onAdd: () => void;
  onClose: () => void;
}

/** What a calendar file would add, naming each item that does not arrive as the file has it. */
export function CalendarPreview({ fileName, calendar, onAdd, onClose }: Props) {
  const hasTasks = calendar.tasks.length > 0;
  return (
    <>
      <AppText tone="muted">{summaryOf(fileName, calendar)}</AppText>
      {(Object.keys(REMARKS) as RemarkKind[]).map((kind) => {
        const remarks = calendar.remarks.filter((remark) => remark.kind === kind);
        return (
          remarks.length > 0 && <RemarkCard key={kind} text={REMARKS[kind]} remarks={remarks} />
        );
      })}
      {hasTasks && <Button label="Add tasks" onPress={onAdd} />}
      <Button label={hasTasks ? 'Cancel' : 'Close'} kind="plain" onPress={onClose} />
    </>
  );
}
