import { AlarmQueue, type WantedAlarm } from '@Planner/alarmChoice';
import type { Book } from '@Planner/Book';
import { reserveOf, reserveStamp, termOf } from '@Planner/reserve';
import { TEST_TASK_ID } from '@Services/Alarms/testAlarm';
import type { AlarmRows } from '@Services/Storage/AlarmRows';
import type { Repository } from '@Services/Storage/Repository';
import type { AlarmDevice, AlarmPreferences, PermissionState, Reserve } from '@Types/alarms';
import type { Clock } from '@Types/time';
import { takeTurns } from '@Utils/turns';

/** Keeps each call across the native bridge small. */
const TASKS_PER_HAND_OVER = 200;

export interface TopUpResult {
  permission: PermissionState;
  /** The armed alarms, earliest first. */
  armed: WantedAlarm[];
}

/** Brings the platform's alarms and reserves in line with the book, touching only what differs. */
export class AlarmTopUp {
  private queue: AlarmQueue | undefined;
  private checked: { book: Book; term: number } | undefined;
  private configured = '';
  private readonly toRequeue = new Set<string>();
  private readonly toHandOver = new Set<string>();
  /** Tasks that the platform knows nothing of, so that it need not be told to drop them. */
  private readonly unheld = new Set<string>();
  private readonly inTurn = takeTurns();

  constructor(
    private readonly device: AlarmDevice,
    private readonly clock: Clock,
    private readonly repository: Repository,
    private readonly rows: AlarmRows,
  ) {}

  noteChanged(taskIds: Iterable<string>): void {
    for (const taskId of taskIds) {
      this.toRequeue.add(taskId);
      this.toHandOver.add(taskId);
    }
  }

  /** What a failed run leaves undone, the next one does. */
  run(): Promise<TopUpResult> {
    return this.inTurn(async () => {
      const permission = await this.device.permissionState();
      await this.configure(this.repository.settings);
      await this.findStaleReserves();
      await this.handOverReserves();
      return { permission, armed: await this.arm(permission.canRing) };
    });
  }

  /** Has the next run hand over every reserve and arm every alarm afresh. */
  distrustPlatform(): Promise<void> {
    return this.inTurn(async () => {
      this.noteChanged(this.repository.book.unfinished().map((log) => log.task.id));
      this.checked = undefined;
      this.configured = '';
      await this.arm(false);
    });
  }

  cancelAll(): Promise<void> {
    return this.inTurn(async () => {
      await this.device.cancelAll();
      for (const row of this.rows.all()) this.rows.remove(row.id);
      this.checked = undefined;
      this.configured = '';
    });
  }

  private async configure({ snoozeMinutes, sound, vibrate }: AlarmPreferences): Promise<void> {
    const preferences = { snoozeMinutes, sound, vibrate };
    const wanted = JSON.stringify(preferences);
    if (wanted !== this.configured) await this.device.configure(preferences);
    this.configured = wanted;
  }

  /** Once per launch, book and term: compares what the platform holds with what it should. */
  private async findStaleReserves(): Promise<void> {
    const { book } = this.repository;
    const now = this.clock.now();
    if (this.checked?.book === book && this.checked.term === termOf(now)) return;
    const held = new Map(Object.entries(await this.device.reserve.held()));
    for (const row of this.rows.all()) if (!held.get(row.taskId)) this.rows.remove(row.id);
    held.delete(TEST_TASK_ID);
    this.unheld.clear();
    for (const log of book.unfinished()) {
      if (!held.has(log.task.id)) this.unheld.add(log.task.id);
      if (held.get(log.task.id) !== reserveStamp(log, now)) this.toHandOver.add(log.task.id);
      held.delete(log.task.id);
    }
    for (const taskId of held.keys()) this.toHandOver.add(taskId);
    this.checked = { book, term: termOf(now) };
  }

  private async handOverReserves(): Promise<void> {
    while (this.toHandOver.size > 0) {
      const now = this.clock.now();
      const taskIds: string[] = [];
      const reserves: Reserve[] = [];
      const dropped: string[] = [];
      for (const taskId of this.toHandOver) {
        const log = this.repository.book.get(taskId);
        const reserve = log && reserveOf(log, now);
        this.toHandOver.delete(taskId);
        if (this.unheld.delete(taskId) && !reserve) continue;
        if (reserve) reserves.push(reserve);
        else dropped.push(taskId);
        if (taskIds.push(taskId) === TASKS_PER_HAND_OVER) break;
      }
      if (taskIds.length === 0) return;
      try {
        await this.device.reserve.replace(reserves, dropped);
      } catch (error) {
        for (const taskId of taskIds) this.toHandOver.add(taskId);
        throw error;
      }
    }
  }

  private choose(): WantedAlarm[] {
    const { book } = this.repository;
    const now = this.clock.now();
    if (!this.queue?.suits(book, now)) this.queue = new AlarmQueue(book, now);
    const wanted = this.queue.choose(this.toRequeue, now);
    this.toRequeue.clear();
    return wanted;
  }

  private async arm(canRing: boolean): Promise<WantedAlarm[]> {
    const wanted = canRing ? this.choose() : [];
    const wantedById = new Map(wanted.map((each) => [each.id, each]));
    for (const row of this.rows.all()) {
      const match = wantedById.get(row.id);
      if (match?.fireAt === row.fireAt && match.look === row.look) continue;
      await this.device.cancel(row.systemNotificationId);
      this.rows.remove(row.id);
    }
    for (const { id, fireAt, look, alarm } of wanted) {
      if (this.rows.has(id)) continue;
      const systemNotificationId = await this.device.schedule(alarm);
      if (systemNotificationId === null) break;
      const { taskId, occurrenceAt } = alarm;
      this.rows.put({ id, taskId, occurrenceAt, fireAt, systemNotificationId, look });
    }
    return wanted.filter(({ id }) => this.rows.has(id));
  }
}
