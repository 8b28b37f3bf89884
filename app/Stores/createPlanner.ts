import { nextToRing } from '@Planner/alarmChoice';
import { markDone, markOpen, snooze } from '@Planner/answers';
import { deletedTaskIds } from '@Planner/changes';
import { findOccurrence, type Occurrence } from '@Planner/occurrences';
import { type EditTarget, planSave, requireOccurrence } from '@Planner/plans';
import { MS_PER_MINUTE } from '@Planner/time';
import type { AlarmAction } from '@Types/alarms';
import type { Change, Contents, OccurrenceRef, Settings, TaskDraft } from '@Types/records';
import { newId } from '@Utils/newId';

import { Deletions } from './Deletions';
import { PlannerCore, type Surroundings } from './PlannerCore';

export type Planner = ReturnType<typeof createPlanner>;

/** The state and every command. A command that cannot write throws, and has changed nothing. */
export function createPlanner(surroundings: Surroundings) {
  const core = new PlannerCore(surroundings);
  const { clock, device, repository, store } = core;
  const deletions = new Deletions(core);

  const change = (ref: OccurrenceRef, plan: (occurrence: Occurrence) => Change) =>
    core.commit(plan(requireOccurrence(core.currentBook(), ref)));

  /** Resolving acknowledges the action, so it waits until the platform has the new reserve. */
  async function applyAction(action: AlarmAction): Promise<void> {
    const occurrence = findOccurrence(core.currentBook(), action);
    if (!occurrence) return;
    if (action.action === 'open') {
      const { taskId, occurrenceAt } = action;
      store.setState({ openRequest: { taskId, occurrenceAt } });
      return;
    }
    const answer =
      action.action === 'snooze'
        ? snooze(occurrence, action.snoozedUntil)
        : markDone(occurrence, action.at);
    // Dated to the tap, so that a snooze which has run out since still rings.
    const inLine = await core.commit(answer, action.at);
    if (!inLine) throw new Error('Saved, but the alarms could not be updated');
  }

  /** Takes in the time, other tabs' writes and the journal, then tops up. */
  async function catchUp(): Promise<boolean> {
    core.currentBook();
    core.tick();
    await device.catchUp().catch((error: unknown) => core.noteFailure(error));
    return core.topUp();
  }

  async function requestPermission(): Promise<void> {
    await device.requestPermission().catch((error: unknown) => core.noteFailure(error));
    await catchUp();
  }

  async function startAfresh(replace: () => Promise<void>): Promise<boolean> {
    deletions.settle();
    core.currentBook();
    await replace();
    core.publish();
    await core.alarms.cancelAll().catch((error: unknown) => core.noteFailure(error));
    return core.topUp();
  }

  return {
    store,
    device,
    catchUp,
    requestPermission,
    tick: () => core.tick(),

    /** Listens to the platform until the returned function is called. */
    connect(): () => void {
      const stopActions = device.onAction(applyAction);
      const stopAlerts = device.onAlerts((alerts) => {
        const { alerts: known } = store.getState();
        if (alerts.length === 0 && known.length === 0) return;
        store.setState({ alerts, now: clock.now() });
        void core.topUp();
      });
      return () => {
        stopActions();
        stopAlerts();
      };
    },

    /** `armed` resolves once the top-up has run, to whether it succeeded. */
    save(draft: TaskDraft, target: EditTarget | null = null) {
      const book = core.currentBook();
      const id = newId();
      const seriesId = (target && book.get(target.ref.taskId)?.task.seriesId) ?? id;
      const records = planSave(book, draft, target, id, clock.now());
      const armed = core.commit(records);
      deletions.settle(seriesId);
      const replaced = deletedTaskIds(records);
      if (replaced.length > 0) repository.purge(replaced);
      return { seriesId, next: nextToRing(book.series(seriesId), clock.now()), armed };
    },

    markDone: (ref: OccurrenceRef) => change(ref, (each) => markDone(each, clock.now().instant)),
    markOpen: (ref: OccurrenceRef) => change(ref, markOpen),
    snooze: (ref: OccurrenceRef) =>
      change(ref, (each) =>
        snooze(each, clock.now().instant + repository.settings.snoozeMinutes * MS_PER_MINUTE),
      ),

    remove: deletions.remove.bind(deletions),
    skipEarlier: deletions.skipEarlier.bind(deletions),
    undo: deletions.undo.bind(deletions),

    updateSettings: (fields: Partial<Settings>) => core.updateSettings(fields),

    /** Resolves to whether it succeeded; `armedCount` in the state then says how many. */
    async rescheduleAll(): Promise<boolean> {
      await core.alarms.distrustPlatform().catch((error: unknown) => core.noteFailure(error));
      return catchUp();
    },

    /** Everything stored, after the journal has been drained into it. */
    async exportContents(): Promise<Contents> {
      await device.catchUp();
      core.currentBook();
      return repository.contents();
    },

    replaceAll: (contents: Contents, pause?: Parameters<typeof repository.replaceAll>[2]) =>
      startAfresh(() => repository.replaceAll(contents, clock.now().instant, pause)),

    eraseAll: () => startAfresh(() => repository.erase(clock.now().instant)),
  };
}
