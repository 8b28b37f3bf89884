import { Card } from '@Components/Card';
import { Notice } from '@Components/Notice';
import { usePlanner } from '@Hooks/usePlanner';
import { counted } from '@Utils/text';

export function UnreadableNote() {
  const count = usePlanner((state) => state.unreadableCount);
  if (count === 0) return null;
  return (
    <Card>
      <Notice
        tone="warning"
        text={`Planner set aside ${counted(count, 'damaged record')}, unchanged, and opened the rest. If a task is missing, add it again or import a backup.`}
      />
    </Card>
  );
}
