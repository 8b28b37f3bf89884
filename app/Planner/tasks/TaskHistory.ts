import type { OccurrenceState, Task } from '@Types/records';
import type { Day, Instant, WallTime } from '@Types/time';

import { dueAtOf, isRescheduled, settlesOccurrence } from '../occurrences/states';
import { isSameSchedule } from '../recurrence';
import { dayOf, MS_PER_DAY } from '../time';

export const DAYS_PER_CHUNK = 32;

export type ChunkNumber = number;
/** A task's states for 32 days, by `occurrenceAt`. History is stored and read in these. */
export type HistoryChunk = ReadonlyMap<WallTime, OccurrenceState>;

export const chunkOf = (day: Day): ChunkNumber => Math.floor(day / DAYS_PER_CHUNK);

const isRenamed = (state: OccurrenceState) =>
  state.overrideTitle !== null && state.status !== 'skipped';

const ownChunkOf = (state: OccurrenceState) => chunkOf(dayOf(state.occurrenceAt));

/** A state is copied to the chunks of its own day, its moved day and its tick's UTC day. */
function chunksOf(state: OccurrenceState): ChunkNumber[] {
  const numbers = [ownChunkOf(state), chunkOf(dayOf(dueAtOf(state)))];
  if (state.completedAt !== null) numbers.push(chunkOf(Math.floor(state.completedAt / MS_PER_DAY)));
  return numbers;
}

/** Says when a task or its states last changed. `revision` is new for each change. */
export interface LastChange {
  changedAt: Instant;
  revision: string;
}

/** What is known of a task without reading any chunk. */
export interface TaskSummary extends LastChange {
  task: Task;
  /** How many states pass `settlesOccurrence`. With it, counting what is overdue reads no chunk. */
  settledCount: number;
  /** The states that pass `isRescheduled`. */
  rescheduled: readonly OccurrenceState[];
  /** The states with a title of their own, for Search. Release 1.0.0 did not list them. */
  renamed?: readonly OccurrenceState[];
}

/** By `occurrenceAt`; null clears the state. */
export type StateEdits = ReadonlyMap<WallTime, OccurrenceState | null>;

export interface EditedHistory {
  history: TaskHistory;
  /** The chunks that the edit touched; an empty one is gone. */
  changedChunks: Map<ChunkNumber, HistoryChunk>;
}

type ChunkReader = (task: Task, number: ChunkNumber) => HistoryChunk;

/** One task and its states, which are read a chunk at a time. An edit makes a new history. */
export class TaskHistory {
  readonly task: Task;
  readonly hasStates: boolean;
  /** The range of chunks that hold the task's start or any state. */
  readonly firstChunk: ChunkNumber;
  readonly lastChunk: ChunkNumber;

  /** `chunks` lists every chunk that exists, as null until it has been read. */
  constructor(
    readonly summary: TaskSummary,
    private readonly chunks = new Map<ChunkNumber, HistoryChunk | null>(),
    private readonly readChunk: ChunkReader = () => new Map(),
  ) {
    this.task = summary.task;
    this.hasStates = chunks.size > 0;
    const numbers = [chunkOf(dayOf(this.task.startAt)), ...chunks.keys()];
    this.firstChunk = Math.min(...numbers);
    this.lastChunk = Math.max(...numbers);
  }

  static empty(task: Task, change: LastChange): TaskHistory {
    return new TaskHistory({ task, settledCount: 0, rescheduled: [], renamed: [], ...change });
  }

  get chunkNumbers(): ChunkNumber[] {
    return [...this.chunks.keys()];
  }

  get renamed(): readonly OccurrenceState[] {
    return this.summary.renamed ?? this.statesFrom().filter(isRenamed);
  }

  chunk(number: ChunkNumber): HistoryChunk | undefined {
    const known = this.chunks.get(number);
    if (known !== null) return known;
    const chunk = this.readChunk(this.task, number);
    this.chunks.set(number, chunk);
    return chunk;
  }

  stateAt(occurrenceAt: WallTime): OccurrenceState | undefined {
    return this.chunk(chunkOf(dayOf(occurrenceAt)))?.get(occurrenceAt);
  }

  /** Each state whose original time is `from` or later, once. An export does not `keep` what it reads. */
  statesFrom(from: WallTime = -Infinity, { keep = true } = {}): OccurrenceState[] {
    const first = chunkOf(dayOf(from));
    const states: OccurrenceState[] = [];
    for (const [number, known] of this.chunks) {
      if (number < first) continue;
      const chunk = keep ? this.chunk(number) : (known ?? this.readChunk(this.task, number));
      chunk?.forEach((state) => {
        if (state.occurrenceAt >= from && ownChunkOf(state) === number) states.push(state);
      });
    }
    return states;
  }

  edited(task: Task, states: StateEdits, change: LastChange, recount = false): EditedHistory {
    const changedChunks = new Map<ChunkNumber, Map<WallTime, OccurrenceState>>();
    const copyOf = (number: ChunkNumber) => {
      const chunk = changedChunks.get(number) ?? new Map(this.chunk(number));
      changedChunks.set(number, chunk);
      return chunk;
    };
    states.forEach((state, occurrenceAt) => {
      const old = this.stateAt(occurrenceAt);
      const numbers = state ? chunksOf(state) : [];
      for (const number of old ? chunksOf(old) : []) {
        if (!numbers.includes(number)) copyOf(number).delete(occurrenceAt);
      }
      if (state) for (const number of numbers) copyOf(number).set(occurrenceAt, state);
    });
    const summary = { task, ...this.countsAfter(task, states, recount), ...change };
    const chunks = new Map(this.chunks);
    changedChunks.forEach((chunk, number) =>
      chunk.size > 0 ? chunks.set(number, chunk) : chunks.delete(number),
    );
    return { history: new TaskHistory(summary, chunks, this.readChunk), changedChunks };
  }

  /** After a chunk was lost: restores each state that has a copy elsewhere, and counts again. */
  repaired(revision: string): EditedHistory {
    const { rescheduled, changedAt } = this.summary;
    const copies = this.chunkNumbers.flatMap((number) => [...(this.chunk(number)?.values() ?? [])]);
    const states = new Map([...copies, ...rescheduled].map((state) => [state.occurrenceAt, state]));
    return this.edited(this.task, states, { changedAt, revision }, true);
  }

  private countsAfter(task: Task, states: StateEdits, recount: boolean) {
    const untouched = (state: OccurrenceState) => !states.has(state.occurrenceAt);
    let toCount = [...states.values()].filter((state) => state !== null);
    const renamed = this.renamed.filter(untouched).concat(toCount.filter(isRenamed));
    let settledCount = 0;
    let rescheduled: OccurrenceState[] = [];
    if (recount || !isSameSchedule(task, this.task) || task.activeFrom !== this.task.activeFrom) {
      toCount = this.statesFrom().filter(untouched).concat(toCount);
    } else {
      settledCount = this.summary.settledCount;
      rescheduled = this.summary.rescheduled.filter(untouched);
      for (const occurrenceAt of states.keys()) {
        const old = this.stateAt(occurrenceAt);
        if (old && settlesOccurrence(task, old)) settledCount -= 1;
      }
    }
    for (const state of toCount) {
      if (settlesOccurrence(task, state)) settledCount += 1;
      if (isRescheduled(task, state)) rescheduled.push(state);
    }
    return { settledCount, rescheduled, renamed };
  }
}
