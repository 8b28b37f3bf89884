import type { CommonAlarms } from '@Modules/planner-alarms';
import type { AlarmAction, AlarmDevice } from '@Types/alarms';
import { serialQueue } from '@Utils/serialQueue';

import { TEST_TASK_ID, testPlan } from './testAlarm';

type Handler = (action: AlarmAction) => Promise<void>;

interface Journal<Entry> {
  /** Oldest first. */
  read(): Promise<Entry[]>;
  acknowledge(entry: Entry): Promise<void>;
}

/** Hands a platform's journal to the app in order, acknowledging each entry once it is saved. */
export class JournalDelivery<Entry extends { action: AlarmAction }> {
  private handler: Handler | undefined;
  private readonly enqueue = serialQueue();

  constructor(
    private readonly journal: Journal<Entry>,
    private readonly device: Pick<AlarmDevice, 'replacePlans'>,
  ) {}

  /** Given the native module, also delivers whenever it announces a change. */
  listen(handler: Handler, native?: CommonAlarms): () => void {
    this.handler = handler;
    // What fails here stays in the journal, and the next `catchUp` reports it.
    const changes = native?.addListener('onChange', () => void this.deliver().catch(console.warn));
    return () => {
      changes?.remove();
      if (this.handler === handler) this.handler = undefined;
    };
  }

  async unsaved(): Promise<AlarmAction[]> {
    return (await this.journal.read()).map(({ action }) => action);
  }

  /** Rejects with the handler, and leaves that entry and the later ones for the next call. */
  deliver(): Promise<void> {
    return this.enqueue(async () => {
      for (const entry of await this.journal.read()) {
        if (!this.handler) return;
        const { action } = entry;
        await (action.taskId === TEST_TASK_ID ? this.answerTest(action) : this.handler(action));
        await this.journal.acknowledge(entry);
      }
    });
  }

  private answerTest(action: AlarmAction): Promise<void> {
    return action.action === 'snooze'
      ? this.device.replacePlans([testPlan(action.occurrenceAt, action.snoozedUntil)], [])
      : this.device.replacePlans([], [TEST_TASK_ID]);
  }
}
