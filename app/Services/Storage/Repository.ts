import { DEFAULT_SETTINGS } from '@Constants/defaults';
import { editHistories } from '@Planner/tasks/changes';
import {
  type ChunkNumber,
  type HistoryChunk,
  type LastChange,
  TaskHistory,
} from '@Planner/tasks/TaskHistory';
import { TaskIndex } from '@Planner/tasks/TaskIndex';
import type { Change, Contents, Settings, Task } from '@Types/records';
import type { Instant } from '@Types/time';
import { newId } from '@Utils/newId';

import { refuseGrowthPastCapacity } from './capacity';
import { decodeChunk, decodeSettings, decodeSummary, encodeSettings } from './codec';
import { writesByTask, writesFor } from './contents';
import { chunkKey, REVISION_KEY, SCHEMA_KEY, settingsKey, taskKey, taskKeysIn } from './keys';
import {
  committedView,
  ignoreErrors,
  isFull,
  type KeyValue,
  type Reader,
  removeKey,
  rollBack,
  StorageError,
  type Write,
  writeTogether,
} from './keyValue';
import { QuotaPadding } from './QuotaPadding';
import { FORMAT_VERSION } from './records/migrations';
import { dropOtherSnapshots, overwriting, snapshotInUse, switchSnapshot } from './snapshots';
import { UnreadableRecords } from './UnreadableRecords';

/** Goes with every write, so that an older release never meets a record that it would misread. */
const SCHEMA: Write = [SCHEMA_KEY, String(FORMAT_VERSION)];

function refuseNewerSchema(store: KeyValue): void {
  if (Number(store.getString(SCHEMA_KEY)) > FORMAT_VERSION) {
    throw new Error(
      'Your data was saved by a newer version of the app. Update the app to open it.',
    );
  }
}

/** The stored records. `taskIndex` and `settings` change only after a write has succeeded. */
export class Repository {
  taskIndex = new TaskIndex();
  settings = DEFAULT_SETTINGS;
  readonly unreadable: UnreadableRecords;
  /** Called after a task was repaired, because a chunk of its history could not be read. */
  onRepaired: () => void = () => {};

  private snapshot = 0;
  private revision: string | undefined;
  /** Deleted tasks that Undo can still bring back. */
  private readonly deleted = new Map<string, TaskHistory>();
  private readonly padding: QuotaPadding;
  private reader: Reader;

  constructor(private readonly store: KeyValue) {
    this.reader = store;
    this.padding = new QuotaPadding(store);
    this.unreadable = new UnreadableRecords(store);
  }

  /** Finishes what the last run left undone, then reads the tasks but not their history. */
  open(): void {
    refuseNewerSchema(this.store);
    ignoreErrors(() => rollBack(this.store));
    this.reader = committedView(this.store);
    const keys = this.reader.getAllKeys();
    this.load(keys);
    dropOtherSnapshots(this.store, keys, this.snapshot);
    this.purge([...this.deleted.keys()]);
  }

  /** Reads everything again if another browser tab has written since. */
  refresh(): boolean {
    this.reader = committedView(this.store);
    if (this.reader.getString(REVISION_KEY) === this.revision) return false;
    refuseNewerSchema(this.store);
    this.load(this.reader.getAllKeys());
    return true;
  }

  /** `evenIfFull` is for deleting and its Undo, which a full store must not refuse. */
  commit(change: Change, changedAt: Instant, evenIfFull = false): void {
    const find = (id: string) => this.taskIndex.get(id) ?? this.deleted.get(id);
    const edits = editHistories(change, find, { changedAt, revision: newId() });
    if (edits.length === 0) return;
    if (!evenIfFull) refuseGrowthPastCapacity(this.taskIndex, change.tasks ?? []);
    if (evenIfFull) this.padding.release();
    else this.padding.restore();
    this.write(
      edits.flatMap((edit) => writesFor(this.snapshot, edit)),
      evenIfFull,
    );
    this.keep(edits.map((edit) => edit.history));
  }

  saveSettings(settings: Settings): void {
    this.write([[settingsKey(this.snapshot), encodeSettings(settings)]]);
    this.settings = settings;
  }

  /** Removes deleted tasks for good: the task's own key last, so that the next launch can resume. */
  purge(taskIds: readonly string[]): void {
    ignoreErrors(() => {
      for (const id of taskIds) {
        const history = this.deleted.get(id);
        if (!history) continue;
        this.deleted.delete(id);
        for (const number of history.chunkNumbers) {
          removeKey(this.store, chunkKey(this.snapshot, id, number));
        }
        this.store.remove(taskKey(this.snapshot, id));
      }
    });
    this.padding.restore();
  }

  /** All or nothing. `pause` is awaited after each task, with how many have been written. */
  async replaceAll(
    contents: Contents,
    changedAt: Instant,
    pause: (tasksWritten: number) => Promise<void> | undefined = () => undefined,
  ): Promise<void> {
    const change = { changedAt, revision: newId() };
    try {
      await switchSnapshot(this.store, this.snapshot, async (next, resume) => {
        this.store.set(SCHEMA_KEY, String(FORMAT_VERSION));
        let written = 0;
        for (const writes of writesByTask(next, contents, change)) {
          for (const [key, value] of writes) if (value !== null) this.store.set(key, value);
          const paused = pause(++written);
          if (!paused) continue;
          await paused;
          resume();
        }
        this.store.set(settingsKey(next), encodeSettings(contents.settings));
      });
    } catch (error) {
      if (!(error instanceof StorageError && isFull(error.cause))) throw error;
      this.replaceInPlace(contents, change);
    }
    this.open();
    ignoreErrors(() => this.store.trim());
  }

  /** Also removes the records that were set aside. */
  async erase(changedAt: Instant): Promise<void> {
    this.padding.release();
    await this.replaceAll({ tasks: [], states: [], settings: DEFAULT_SETTINGS }, changedAt);
    ignoreErrors(() => {
      this.unreadable.erase();
      this.store.trim();
    });
  }

  /** For a browser with no room for the old and the new data side by side. It does not pause. */
  private replaceInPlace(contents: Contents, change: LastChange): void {
    const writes = [...writesByTask(this.snapshot, contents, change)].flat();
    writes.push([settingsKey(this.snapshot), encodeSettings(contents.settings)]);
    this.padding.release();
    try {
      this.write(overwriting(this.store, this.snapshot, writes), true);
    } catch (error) {
      this.padding.restore();
      if (!(error instanceof StorageError && isFull(error.cause))) throw error;
      throw new Error(
        'Storage is full: this backup needs more room than there is, so nothing was changed.',
      );
    }
  }

  private load(keys: string[]): void {
    this.snapshot = snapshotInUse(this.reader, keys);
    this.revision = this.reader.getString(REVISION_KEY);
    this.unreadable.recount(keys);
    this.settings = this.read(settingsKey(this.snapshot), decodeSettings) ?? DEFAULT_SETTINGS;
    const histories: TaskHistory[] = [];
    taskKeysIn(keys, this.snapshot).forEach((numbers, key) => {
      const summary = this.read(key, decodeSummary);
      const chunks = new Map(numbers.map((number) => [number, null]));
      if (summary) histories.push(new TaskHistory(summary, chunks, this.readChunk));
    });
    this.taskIndex = new TaskIndex();
    this.deleted.clear();
    this.keep(histories);
    this.unreadable.moveAside();
  }

  private keep(histories: TaskHistory[]): void {
    this.taskIndex = this.taskIndex.with(histories);
    for (const history of histories) {
      if (history.task.deletedAt === null) this.deleted.delete(history.task.id);
      else this.deleted.set(history.task.id, history);
    }
  }

  private write(writes: Write[], evenIfFull = false): void {
    const revision = newId();
    try {
      this.unreadable.protect(writes, (all) =>
        writeTogether(this.store, [SCHEMA, ...all, [REVISION_KEY, revision]], evenIfFull),
      );
    } finally {
      this.reader = committedView(this.store);
    }
    this.revision = revision;
  }

  private readonly readChunk = (task: Task, number: ChunkNumber): HistoryChunk => {
    const key = chunkKey(this.snapshot, task.id, number);
    const chunk = this.read(key, (text) => decodeChunk(task, text));
    // A screen may be drawing, so the repair waits until it has finished.
    if (chunk === null) void Promise.resolve().then(() => this.repair(task.id));
    return chunk ?? new Map();
  };

  /** If the repair cannot be written, it holds until the next launch. */
  private repair(taskId: string): void {
    const repaired = this.taskIndex.get(taskId)?.repaired(newId());
    this.unreadable.moveAside();
    if (!repaired) return;
    ignoreErrors(() => this.write(writesFor(this.snapshot, repaired)));
    this.keep([repaired.history]);
    this.onRepaired();
  }

  /** Undefined if there is no such key, and null if its record cannot be read. */
  private read<Value>(key: string, decode: (text: string) => Value): Value | null | undefined {
    const text = this.reader.getString(key);
    if (text === undefined) return undefined;
    try {
      return decode(text);
    } catch {
      this.unreadable.note(key, text);
      return null;
    }
  }
}
