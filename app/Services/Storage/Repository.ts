import { DEFAULT_SETTINGS } from '@Constants/defaults';
import { Book } from '@Planner/Book';
import { byTask } from '@Planner/changes';
import {
  type EditedLog,
  type LogEdit,
  type Page,
  type PageNumber,
  TaskLog,
} from '@Planner/TaskLog';
import type { Change, Contents, Settings } from '@Types/records';
import type { Instant } from '@Types/time';
import { newId } from '@Utils/newId';

import { decodeHead, decodePage, decodeSettings, encodeHead, encodePage } from './codec';
import {
  checkSchema,
  currentGeneration,
  dropOtherGenerations,
  switchGeneration,
} from './generations';
import {
  pageKey,
  REVISION_KEY,
  settingsKey,
  taskKey,
  taskKeysIn,
  UNREADABLE_PREFIX,
  unreadableKey,
} from './keys';
import {
  committedView,
  ifPossible,
  type KeyValue,
  type Reader,
  removeKey,
  rollBack,
  setAside,
  type Write,
  writeTogether,
} from './keyValue';
import { SpareRoom } from './SpareRoom';

const NO_STATES: Page = new Map();

function writesFor(generation: number, { log, changedPages }: EditedLog): Write[] {
  const { id } = log.task;
  const writes: Write[] = [];
  changedPages.forEach((page, number) =>
    writes.push([pageKey(generation, id, number), page.size > 0 ? encodePage(page) : null]),
  );
  writes.push([taskKey(generation, id), encodeHead(log.head())]);
  return writes;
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
  /** Unreadable records that could not be moved, by key. A write moves one before replacing it. */
  private readonly stuck = new Map<string, string>();
  private readonly spareRoom: SpareRoom;
  private reader: Reader;

  constructor(private readonly store: KeyValue) {
    this.reader = store;
    this.spareRoom = new SpareRoom(store);
  }

  /** Finishes what the last run left undone, then reads the tasks but not their history. */
  open(): void {
    checkSchema(this.store);
    ifPossible(() => rollBack(this.store));
    this.reader = committedView(this.store);
    const keys = this.reader.getAllKeys();
    this.load(keys);
    dropOtherGenerations(this.store, keys, this.generation);
    this.purge([...this.deleted.keys()]);
  }

  /** Reads everything again if another browser tab has written since. */
  refresh(): boolean {
    this.reader = committedView(this.store);
    if (this.reader.getString(REVISION_KEY) === this.revision) return false;
    checkSchema(this.store);
    this.load(this.reader.getAllKeys());
    return true;
  }

  /** Returns the ids of the tasks that changed. */
  commit(change: Change, changedAt: Instant): string[] {
    const edits: EditedLog[] = [];
    byTask(change).forEach(({ task, states }, taskId) => {
      const old = this.book.get(taskId) ?? this.deleted.get(taskId);
      const next = task ?? old?.task;
      if (next) edits.push(this.edited(old, { task: next, states, changedAt }));
    });
    if (edits.length === 0) return [];
    const logs = edits.map((edit) => edit.log);
    if (this.deletesOrRestores(logs)) this.spareRoom.release();
    else this.spareRoom.keep();
    this.write(edits.flatMap((edit) => writesFor(this.generation, edit)));
    logs.forEach((log) => this.keep(log));
    return logs.map((log) => log.task.id);
  }

  saveSettings(settings: Settings): void {
    this.write([[settingsKey(this.generation), JSON.stringify(settings)]]);
    this.settings = settings;
  }

  /** Mends a task that has lost a page. If that cannot be written, it holds until the next launch. */
  recount(taskId: string): void {
    const mended = this.book.get(taskId)?.mended(newId());
    if (!mended) return;
    ifPossible(() => this.write(writesFor(this.generation, mended)));
    this.keep(mended.log);
  }

  /** Removes deleted tasks for good: the record last, so that a cut-short purge is resumed. */
  purge(taskIds: readonly string[]): void {
    ifPossible(() => {
      for (const id of taskIds) {
        const log = this.deleted.get(id);
        if (!log) continue;
        this.deleted.delete(id);
        for (const page of log.pageNumbers)
          removeKey(this.store, pageKey(this.generation, id, page));
        this.store.remove(taskKey(this.generation, id));
      }
    });
    this.spareRoom.keep();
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
    await switchGeneration(this.store, this.generation, async (next, resume) => {
      let written = 0;
      for (const { task, states } of byTask(contents).values()) {
        if (!task) continue;
        const writes = writesFor(next, this.edited(undefined, { task, states, changedAt }));
        for (const [key, value] of writes) if (value !== null) this.store.set(key, value);
        const paused = pause(++written);
        if (!paused) continue;
        await paused;
        resume();
      }
      this.store.set(settingsKey(next), JSON.stringify(contents.settings));
    });
    this.open();
    ifPossible(() => this.store.trim());
  }

  /** Also removes the records that were set aside. */
  async erase(changedAt: Instant): Promise<void> {
    this.spareRoom.release();
    await this.replaceAll({ tasks: [], states: [], settings: DEFAULT_SETTINGS }, changedAt);
    ifPossible(() => {
      for (const key of this.store.getAllKeys()) {
        if (key.startsWith(UNREADABLE_PREFIX)) removeKey(this.store, key);
      }
      this.unreadableCount = 0;
      this.store.trim();
    });
  }

  private load(keys: string[]): void {
    this.generation = currentGeneration(this.reader, keys);
    this.revision = this.reader.getString(REVISION_KEY);
    this.stuck.clear();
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

  /** A split also deletes parts, but it adds one, and so may not use the spare room. */
  private deletesOrRestores(logs: readonly TaskLog[]): boolean {
    const wasDeleted = ({ task }: TaskLog) => this.deleted.has(task.id);
    return (
      logs.some((log) => log.task.deletedAt !== null || wasDeleted(log)) &&
      logs.every((log) => this.book.get(log.task.id) || wasDeleted(log))
    );
  }

  private keep(log: TaskLog): void {
    this.book.put(log);
    if (log.task.deletedAt === null) this.deleted.delete(log.task.id);
    else this.deleted.set(log.task.id, log);
  }

  private edited(old: TaskLog | undefined, edit: Omit<LogEdit, 'revision'>): EditedLog {
    const { task, states, changedAt } = edit;
    const revision = newId();
    const fresh = { task, settledCount: 0, displaced: [], changedAt, revision };
    const base = old ?? new TaskLog(fresh, new Map(), this.readPage);
    return base.edited({ task, states, changedAt, revision });
  }

  private write(writes: Write[]): void {
    const revision = newId();
    const moves = writes.flatMap(([key]): Write[] => {
      const text = this.stuck.get(key);
      return text === undefined ? [] : [[unreadableKey(key), text]];
    });
    try {
      writeTogether(this.store, [...moves, ...writes, [REVISION_KEY, revision]]);
    } finally {
      this.reader = committedView(this.store);
    }
    for (const [key] of writes) this.stuck.delete(key);
    this.revision = revision;
  }

  private readonly readPage = (taskId: string, number: PageNumber): Page => {
    const before = this.unreadableCount;
    const key = pageKey(this.generation, taskId, number);
    const page = this.read(key, (text) => decodePage(taskId, text));
    if (this.unreadableCount > before) void Promise.resolve(taskId).then(this.onPageLost);
    return page ?? NO_STATES;
  };

  private read<Value>(key: string, decode: (text: string) => Value): Value | undefined {
    const text = this.reader.getString(key);
    if (text === undefined) return undefined;
    try {
      return decode(text);
    } catch {
      this.unreadableCount += 1;
      this.stuck.set(key, text);
      ifPossible(() => {
        setAside(this.store, key, text);
        this.stuck.delete(key);
      });
      return undefined;
    }
  }
}
