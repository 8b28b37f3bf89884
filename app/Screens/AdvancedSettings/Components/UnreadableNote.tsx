import { Button } from '@Components/ui/Button';
import { Card } from '@Components/ui/Card';
import { Notice } from '@Components/ui/Notice';
import { usePlanner } from '@Hooks/usePlanner';
import { planner } from '@Stores/planner';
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
      <Button label="Dismiss" onPress={planner().dismissUnreadable} />
    </Card>
  );
}
