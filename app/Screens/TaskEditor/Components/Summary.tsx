import { AppText } from '@Components/ui/AppText';
import { Notice } from '@Components/ui/Notice';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { firstRingOf } from '@Planner/editing/capture';
import type { Occurrence } from '@Planner/occurrences';
import { ringWords } from '@Planner/text/wording';
import type { TaskDraft } from '@Types/records';
import { quoted, shortened } from '@Utils/text';

const TITLE_SHOWN = 60;

/** The line above Save: what will be saved, and when it will ring. */
export function Summary({ draft, edited }: { draft: TaskDraft; edited?: Occurrence }) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const areOff = usePlanner((state) => state.permission?.notifications === 'denied');
  const ringsAt = firstRingOf(draft, edited, now);
  const title = shortened(draft.title.trim(), TITLE_SHOWN);
  const name = title === '' ? 'This task' : quoted(title);
  const isDone = edited?.state?.status === 'done' && edited.dueAt === draft.startAt;

  if (ringsAt === null && !isDone) {
    return <Notice tone="warning" text={`${name} is already past, no alarm`} />;
  }
  return (
    <AppText size="small" tone="muted" centred maxScale={1.5}>
      {ringsAt === null
        ? `${name} is done, so it will not ring`
        : `${name} ${areOff ? 'is due' : 'rings'} ${ringWords(ringsAt, now, formats)}`}
    </AppText>
  );
}
