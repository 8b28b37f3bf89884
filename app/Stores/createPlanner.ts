import { type EditTarget, planSave, requireOccurrence } from '@Planner/editing/taskCommands';
import { findOccurrence, type Occurrence } from '@Planner/occurrences';
import { markDone, markOpen, snooze } from '@Planner/occurrences/statusChanges';
import { nextAlarms } from '@Planner/reminders/nextAlarms';
import { deletedTaskIds } from '@Planner/tasks/changes';
import { MS_PER_MINUTE } from '@Planner/time';
import type { AlarmAction } from '@Types/alarms';
import type { Change, Contents, OccurrenceRef, Settings, TaskDraft } from '@Types/records';
import { newId } from '@Utils/newId';

import { Deletions } from './Deletions';
import { type Dependencies, PlannerCore } from './PlannerCore';

export type Planner = ReturnType<typeof createPlanner>;

const changeFor = (action: AlarmAction, occurrence: Occurrence): Change =>
  action.action === 'snooze'
    ? snooze(occurrence, action.snoozedUntil)
    : markDone(occurrence, action.at);

/** The state and every command. A command that cannot write throws, and has changed nothing. */
export function createPlanner(dependencies: Dependencies) {
  const core = new PlannerCore(dependencies);
  const { clock, device, repository, store } = core;
  const deletions = new Deletions(core);

  const change = (ref: OccurrenceRef, plan: (occurrence: Occurrence) => Change) =>
    core.commit(plan(requireOccurrence(core.currentIndex(), ref)));

  /** Resolving acknowledges the action, so it waits until the platform has the new plan. */
  async function applyAction(action: AlarmAction): Promise<void> {
    const occurrence = findOccurrence(core.currentIndex(), action);
    if (!occurrence) return;
    if (action.action === 'open') {
      const { taskId, occurrenceAt } = action;
      store.setState({ openRequest: { taskId, occurrenceAt } });
      return;
    }
    // Dated to the tap, so that a snooze which has run out since still rings.
    const inLine = await core.commit(changeFor(action, occurrence), { at: action.at });
    if (!inLine) throw new Error('Saved, but the alarms could not be updated');
  }

  /** Takes in the time, other tabs' writes and the journal, then tops up. */
  async function catchUp(): Promise<boolean> {
    core.currentIndex();
    core.tick();
    await device.catchUp().catch((error: unknown) => core.noteFailure(error));
    return core.topUp();
  }

  async function requestPermission(): Promise<void> {
    await device.requestPermission().catch((error: unknown) => core.noteFailure(error));
    await catchUp();
  }

  async function replaceData(replace: () => Promise<void>): Promise<boolean> {
    deletions.settle();
    core.currentIndex();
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
      const stopActions = core.alarms.scheduler.onAction(applyAction);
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
      const taskIndex = core.currentIndex();
      const id = newId();
      const seriesId = (target && taskIndex.get(target.ref.taskId)?.task.seriesId) ?? id;
      const records = planSave(taskIndex, draft, target, id, clock.now());
      const armed = core.commit(records);
      deletions.settle(seriesId);
      const replaced = deletedTaskIds(records);
      if (replaced.length > 0) repository.purge(replaced);
      const [next] = nextAlarms(repository.taskIndex.series(seriesId), clock.now());
      return { seriesId, next, armed };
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
      await core.alarms.resendAll().catch((error: unknown) => core.noteFailure(error));
      return catchUp();
    },

    /** Adds imported tasks and their states, all or nothing. */
    addTasks(records: Pick<Change, 'tasks' | 'states'>): Promise<boolean> {
      core.currentIndex();
      return core.commit(records);
    },

    dismissUnreadable(): void {
      repository.unreadable.dismiss();
      core.publish();
    },

    /** Everything stored, and the answers in the journal that there was no room to store. */
    async exportContents(): Promise<Contents> {
      await device.catchUp().catch((error: unknown) => core.noteFailure(error));
      const actions = await device.unsavedActions();
      let taskIndex = core.currentIndex();
      for (const action of actions) {
        const occurrence = action.action === 'open' ? undefined : findOccurrence(taskIndex, action);
        if (occurrence) taskIndex = taskIndex.preview(changeFor(action, occurrence), action.at);
      }
      return {
        tasks: taskIndex.all().map(({ task }) => task),
        states: taskIndex.all().flatMap((history) => history.statesFrom()),
        settings: repository.settings,
      };
    },

    replaceAll: (contents: Contents, pause?: Parameters<typeof repository.replaceAll>[2]) =>
      replaceData(() => repository.replaceAll(contents, clock.now().instant, pause)),

    eraseAll: () => replaceData(() => repository.erase(clock.now().instant)),
  };
}
