import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import { AlarmRows } from '@Services/Storage/AlarmRows';
import type { KeyValue } from '@Services/Storage/keyValue';
import { Repository } from '@Services/Storage/Repository';
import type { AlarmDevice, Alert, TimedRing } from '@Types/alarms';
import type { PermissionState } from '@Types/permissions';
import type { Change, OccurrenceRef, Settings } from '@Types/records';
import type { Clock, Instant, Moment } from '@Types/time';
import { messageOf } from '@Utils/text';

import { AlarmTopUp } from './AlarmTopUp';

export interface Dependencies {
  keyValue: KeyValue;
  clock: Clock;
  device: AlarmDevice;
}

export interface PlannerState {
  /** A new object for each revision of the tasks. */
  taskIndex: TaskIndex;
  settings: Settings;
  /** The one clock reading that every screen shares. */
  now: Moment;
  unreadableCount: number;
  /** Null until the first top-up has asked. */
  permission: PermissionState | null;
  nextAlarm: TimedRing | null;
  armedCount: number;
  /** When a test alarm will ring, if one is pending. */
  testAlarmAt: Instant | null;
  /** The last top-up failed, and the next will try again. */
  armingFails: boolean;
  lastFailure: PermissionState['lastFailure'];
  alerts: Alert[];
  /** What Undo would take back, while it is on offer. */
  undoMessage: string | null;
  /** The occurrence that a notification asked to open. */
  openRequest: OccurrenceRef | null;
}

interface CommitOptions {
  /** When the change counts as made, if not now. Rings that were due by then stay quiet. */
  at?: Instant;
  evenIfFull?: boolean;
}

/** The one road for a change: storage writes it, state follows, alarms top up. */
export class PlannerCore {
  readonly clock: Clock;
  readonly device: AlarmDevice;
  readonly repository: Repository;
  readonly alarms: AlarmTopUp;
  readonly store: StoreApi<PlannerState>;

  constructor({ keyValue, clock, device }: Dependencies) {
    this.clock = clock;
    this.device = device;
    this.repository = new Repository(keyValue);
    this.repository.open();
    this.alarms = new AlarmTopUp(device, clock, this.repository, new AlarmRows(keyValue));
    this.store = createStore<PlannerState>(() => ({
      ...this.stored(),
      permission: null,
      nextAlarm: null,
      armedCount: 0,
      testAlarmAt: null,
      armingFails: false,
      lastFailure: null,
      alerts: [],
      undoMessage: null,
      openRequest: null,
    }));
    this.repository.onRepaired = () => this.publish();
  }

  /** The tasks as they are stored now, which another browser tab may have changed. */
  currentIndex(): TaskIndex {
    if (this.repository.refresh()) this.publish();
    return this.repository.taskIndex;
  }

  /** Throws, and changes nothing, if the write fails. Resolves to whether alarms are in line. */
  commit(change: Change, { at, evenIfFull }: CommitOptions = {}): Promise<boolean> {
    const before = this.repository.taskIndex;
    this.repository.commit(change, at ?? this.clock.now().instant, evenIfFull);
    if (this.repository.taskIndex !== before) this.publish();
    return this.topUp();
  }

  updateSettings(fields: Partial<Settings>): Promise<boolean> {
    this.currentIndex();
    this.repository.saveSettings({ ...this.repository.settings, ...fields });
    this.store.setState({ settings: this.repository.settings });
    return this.topUp();
  }

  /** Never rejects: a failure is recorded, and the next top-up tries again. */
  async topUp(): Promise<boolean> {
    try {
      const { permission, armed, testAlarmAt } = await this.alarms.run();
      const known = this.store.getState().permission;
      this.store.setState({
        permission: JSON.stringify(known) === JSON.stringify(permission) ? known : permission,
        nextAlarm: armed[0] ?? null,
        armedCount: armed.length,
        testAlarmAt,
        armingFails: false,
      });
      return true;
    } catch (error) {
      this.noteFailure(error);
      this.store.setState({ armingFails: true });
      return false;
    }
  }

  noteFailure(error: unknown): void {
    const lastFailure = { at: this.clock.now().instant, message: messageOf(error) };
    this.store.setState({ lastFailure });
  }

  /** Screens show whole minutes, so `now` changes only when the minute or the zone has. */
  tick(): void {
    const now = this.clock.now();
    const shown = this.store.getState().now;
    if (now.wall !== shown.wall || now.zone !== shown.zone) this.store.setState({ now });
  }

  publish(): void {
    this.store.setState(this.stored());
  }

  private stored() {
    const { taskIndex, settings, unreadable } = this.repository;
    return { taskIndex, settings, unreadableCount: unreadable.count, now: this.clock.now() };
  }
}
