import type { AlarmAction, AlarmScheduler } from '@Types/alarms';
import { takeTurns } from '@Utils/turns';

import { TEST_TASK_ID, testReserve } from './testAlarm';

type Handler = (action: AlarmAction) => Promise<void>;

interface Journal<Entry> {
  /** Oldest first. */
  read(): Promise<Entry[]>;
  acknowledge(entry: Entry): Promise<void>;
}

/** Hands a platform's journal to the app in order, acknowledging each entry once it is saved. */
export class JournalDelivery<Entry extends { action: AlarmAction }> {
  private handler: Handler | undefined;
  private readonly inTurn = takeTurns();

  constructor(
    private readonly journal: Journal<Entry>,
    private readonly reserve: AlarmScheduler['reserve'],
  ) {}

  listen(handler: Handler): () => void {
    this.handler = handler;
    return () => {
      if (this.handler === handler) this.handler = undefined;
    };
  }

  /** Rejects with the handler, and leaves that entry and the later ones for the next call. */
  deliver(): Promise<void> {
    return this.inTurn(async () => {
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
      ? this.reserve.replace([testReserve(action.occurrenceAt, action.snoozedUntil)], [])
      : this.reserve.replace([], [TEST_TASK_ID]);
  }
}
