import { useColourName } from '@Components/Colours/useColourName';
import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTints } from '@Hooks/useTheme';
import type { Occurrence } from '@Planner/occurrences';
import { repeatWords } from '@Planner/recurrence';
import { nextWords } from '@Planner/text/seriesWords';
import type { Task } from '@Types/records';

export function TaskSummaryCard({ task, next }: { task: Task; next: Occurrence | undefined }) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const tints = useTints(task.colour);
  const colourName = useColourName()(task.colour);
  return (
    <Card style={{ gap: 2, backgroundColor: tints.card }}>
      <AppText role="heading" aria-level={2} size="title" strong maxScale={1.5}>
        {task.title}
      </AppText>
      <AppText size="small" colour={tints.text}>
        {repeatWords(task, formats, now.day)} · {colourName}
        {next && `\n${nextWords(next, now, formats)}`}
      </AppText>
      {task.notes ? (
        <AppText size="small" numberOfLines={3}>
          {task.notes}
        </AppText>
      ) : null}
    </Card>
  );
}
