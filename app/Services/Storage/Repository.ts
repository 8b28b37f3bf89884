import { DEFAULT_SETTINGS } from '@Constants/defaults';
import { Book } from '@Planner/Book';
import { type LogEdit, type Page, type PageNumber, TaskLog } from '@Planner/TaskLog';
import type { Change, Contents, OccurrenceState, Settings, Task } from '@Types/records';
import type { Instant, WallTime } from '@Types/time';
import { newId } from '@Utils/newId';

import { decodeHead, decodePage, decodeSettings, encodeHead, encodePage } from './codec';
import { currentGeneration, dropOtherGenerations, switchGeneration } from './generations';
import { pageKey, REVISION_KEY, settingsKey, taskKey, taskKeysIn, UNREADABLE_PREFIX } from './keys';
import {
  ifPossible,
  keepSpareRoom,
  type KeyValue,
  releaseSpareRoom,
  rollBack,
  type Write,
  writeTogether,
} from './keyValue';

const NO_STATES: Page = new Map();

interface TaskChange {
  task?: Task;
  states: Map<WallTime, OccurrenceState | null>;
}

function byTask({ tasks = [], states = [], clearedStates = [] }: Change): Map<string, TaskChange> {
  const changes = new Map<string, TaskChange>();
  const of = (taskId: string) => {
    const change: TaskChange = changes.get(taskId) ?? { states: new Map() };
    changes.set(taskId, change);
    return change;
  };
  for (const task of tasks) of(task.id).task = task;
  for (const ref of clearedStates) of(ref.taskId).states.set(ref.occurrenceAt, null);
  for (const state of states) of(state.taskId).states.set(state.occurrenceAt, state);
  return changes;
}

/** The stored records. `book` and `settings` change only after a write has succeeded. */
export class Repository {
  book = new Book();
  settings = DEFAULT_SETTINGS;
  unreadableCount = 0;
  /** Called, after the present work, when a page of a task's history had to be set aside. */
  onPageLost: (taskId: string) => void = () => {};

  private generation = 0;
  private revision: string | undefined;
  private readonly deleted = new Map<string, TaskLog>();

  constructor(private readonly store: KeyValue) {}

  /** Finishes what the last run left undone, then reads the tasks but not their history. */
  open(): void {
    ifPossible(() => rollBack(this.store));
    const keys = this.store.getAllKeys();
    this.load(keys);
    dropOtherGenerations(this.store, keys, this.generation);
    this.purge([...this.deleted.keys()]);
  }

  /** Reads everything again if another browser tab has written since. */
  refresh(): boolean {
    if (this.store.getString(REVISION_KEY) === this.revision) return false;
    this.load(this.store.getAllKeys());
    return true;
  }

  /** Returns the ids of the tasks that changed. */
  commit(change: Change, changedAt: Instant): string[] {
    const logs: TaskLog[] = [];
    const writes: Write[] = [];
    byTask(change).forEach(({ task, states }, taskId) => {
      const old = this.book.get(taskId) ?? this.deleted.get(taskId);
      const next = task ?? old?.task;
      if (next)
        logs.push(this.edit(this.generation, old, { task: next, states, changedAt }, writes));
    });
    if (logs.length === 0) return [];
    if (logs.some((log) => log.task.deletedAt !== null)) releaseSpareRoom(this.store);
    this.write(writes);
    logs.forEach((log) => this.keep(log));
    return logs.map((log) => log.task.id);
  }

  saveSettings(settings: Settings): void {
    this.write([[settingsKey(this.generation), JSON.stringify(settings)]]);
    this.settings = settings;
  }

  recount(taskId: string): void {
    const log = this.book.get(taskId)?.recounted();
    if (!log) return;
    ifPossible(() => this.write([[taskKey(this.generation, taskId), encodeHead(log.head())]]));
    this.keep(log);
  }

  /** Removes deleted tasks for good: the record last, so that a cut-short purge is resumed. */
  purge(taskIds: readonly string[]): void {
    ifPossible(() => {
      for (const id of taskIds) {
        const log = this.deleted.get(id);
        if (!log) continue;
        this.deleted.delete(id);
        for (const page of log.pageNumbers) this.store.remove(pageKey(this.generation, id, page));
        this.store.remove(taskKey(this.generation, id));
      }
    });
    keepSpareRoom(this.store);
  }

  contents(): Contents {
    const logs = this.book.all();
    return {
      tasks: logs.map((log) => log.task),
      states: logs.flatMap((log) => log.statesFrom()),
      settings: this.settings,
    };
  }

  /** All or nothing. `pause` is awaited after each task, with how many have been written. */
  async replaceAll(
    contents: Contents,
    changedAt: Instant,
    pause: (tasksWritten: number) => Promise<void> | undefined = () => undefined,
  ): Promise<void> {
    await switchGeneration(this.store, this.generation, async (next) => {
      let written = 0;
      for (const { task, states } of byTask(contents).values()) {
        if (!task) continue;
        const writes: Write[] = [];
        this.edit(next, undefined, { task, states, changedAt }, writes);
        for (const [key, value] of writes) if (value !== null) this.store.set(key, value);
        const paused = pause(++written);
        if (paused) await paused;
      }
      this.store.set(settingsKey(next), JSON.stringify(contents.settings));
    });
    this.open();
    ifPossible(() => this.store.trim());
  }

  /** Also removes the records that were set aside. */
  async erase(changedAt: Instant): Promise<void> {
    releaseSpareRoom(this.store);
    await this.replaceAll({ tasks: [], states: [], settings: DEFAULT_SETTINGS }, changedAt);
    for (const key of this.store.getAllKeys()) {
      if (key.startsWith(UNREADABLE_PREFIX)) this.store.remove(key);
    }
    this.unreadableCount = 0;
    this.store.trim();
  }

  private load(keys: string[]): void {
    this.generation = currentGeneration(this.store, keys);
    this.revision = this.store.getString(REVISION_KEY);
    this.unreadableCount = keys.filter((key) => key.startsWith(UNREADABLE_PREFIX)).length;
    this.settings = this.read(settingsKey(this.generation), decodeSettings) ?? DEFAULT_SETTINGS;
    this.book = new Book();
    this.deleted.clear();
    taskKeysIn(keys, this.generation).forEach((pageNumbers, key) => {
      const head = this.read(key, decodeHead);
      if (!head) return;
      const pages = new Map<PageNumber, null>();
      for (const number of pageNumbers) pages.set(number, null);
      this.keep(new TaskLog(head, pages, this.readPage));
    });
  }

  private keep(log: TaskLog): void {
    this.book.put(log);
    if (log.task.deletedAt === null) this.deleted.delete(log.task.id);
    else this.deleted.set(log.task.id, log);
  }

  /** Adds the writes for one task's edit to `writes`, and returns its new log. */
  private edit(
    generation: number,
    old: TaskLog | undefined,
    edit: Omit<LogEdit, 'revision'>,
    writes: Write[],
  ): TaskLog {
    const { task, changedAt } = edit;
    const revision = newId();
    const fresh = { task, settledCount: 0, displaced: [], changedAt, revision };
    const base = old ?? new TaskLog(fresh, new Map(), this.readPage);
    const { log, changedPages } = base.edited({ ...edit, revision });
    changedPages.forEach((page, number) =>
      writes.push([pageKey(generation, task.id, number), page.size > 0 ? encodePage(page) : null]),
    );
    writes.push([taskKey(generation, task.id), encodeHead(log.head())]);
    return log;
  }

  private write(writes: Write[]): void {
    const revision = newId();
    writeTogether(this.store, [...writes, [REVISION_KEY, revision]]);
    this.revision = revision;
  }

  private readonly readPage = (taskId: string, number: PageNumber): Page => {
    const before = this.unreadableCount;
    const key = pageKey(this.generation, taskId, number);
    const page = this.read(key, (text) => decodePage(taskId, text));
    if (this.unreadableCount > before) void Promise.resolve(taskId).then(this.onPageLost);
    return page ?? NO_STATES;
  };

  /** A record that cannot be read moves to a key that nothing overwrites. */
  private read<Value>(key: string, decode: (text: string) => Value): Value | undefined {
    const text = this.store.getString(key);
    if (text === undefined) return undefined;
    try {
      return decode(text);
    } catch {
      this.unreadableCount += 1;
      ifPossible(() => {
        this.store.set(`${UNREADABLE_PREFIX}${key}/${newId()}`, text);
        this.store.remove(key);
      });
      return undefined;
    }
  }
}
