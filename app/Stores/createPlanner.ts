import { previewSave } from '@Planner/editing/preview';
import type { EditTarget } from '@Planner/editing/taskCommands';
import { findOccurrence, type Occurrence } from '@Planner/occurrences';
import { markDone, snooze } from '@Planner/occurrences/statusChanges';
import { deletedTaskIds } from '@Planner/tasks/changes';
import { afterFlyingWest } from '@Planner/tasks/drafts';
import { toWall } from '@Planner/time/zone';
import { ignoreErrors } from '@Services/Storage/keyValue';
import type { AlarmAction } from '@Types/alarms';
import type { Change, Contents, Settings, TaskDraft } from '@Types/records';
import type { Zone } from '@Types/time';

import { occurrenceCommands } from './occurrenceCommands';
import { type Dependencies, PlannerCore } from './PlannerCore';
import { UndoList } from './UndoList';

export type Planner = ReturnType<typeof createPlanner>;

const changeFor = (action: AlarmAction, occurrence: Occurrence, zone: Zone): Change =>
  action.action === 'snooze'
    ? snooze(occurrence, action.snoozedUntil)
    : markDone(occurrence, action.at, action.localAt ?? toWall(action.at, zone));

/** The state and every command. A command that cannot write throws, and has changed nothing. */
export function createPlanner(dependencies: Dependencies) {
  const core = new PlannerCore(dependencies);
  const { clock, device, repository, store } = core;
  const undoList = new UndoList(core);

  /** Resolving acknowledges the action, so it waits until the platform has the new plan. */
  async function applyAction(action: AlarmAction): Promise<void> {
    const occurrence = findOccurrence(core.currentIndex(), action);
    if (!occurrence) return;
    if (action.action === 'open') {
      const { taskId, occurrenceAt } = action;
      store.setState({ openRequest: { taskId, occurrenceAt } });
      return;
    }
    let topUp: Promise<boolean>;
    try {
      // Dated to the tap, so that a snooze which has run out since still rings.
      topUp = core.commit(changeFor(action, occurrence, clock.now().zone), { at: action.at });
    } catch (cause) {
      const reason = (cause as Error).message.startsWith('Storage is full')
        ? 'Storage is full'
        : 'Storage could not be written';
      throw new Error(`${reason}. Your answer is kept, and will be saved as soon as it can be.`, {
        cause,
      });
    }
    undoList.settleOccurrence(action);
    const inLine = await topUp;
    if (!inLine) throw new Error('Saved, but the alarms could not be updated');
  }

  /** Takes in the time, other tabs' writes and the journal, then tops up. */
  async function catchUp(): Promise<boolean> {
    core.tick();
    for (const { task, summary } of core.currentIndex().all()) {
      const moved = afterFlyingWest(task, store.getState().now);
      if (moved)
        ignoreErrors(() => void core.commit({ tasks: [moved] }, { at: summary.changedAt }));
    }
    await device.catchUp().catch((error: unknown) => core.noteFailure(error));
    return core.topUp();
  }

  async function requestPermission(): Promise<void> {
    await device.requestPermission().catch((error: unknown) => core.noteFailure(error));
    await catchUp();
  }

  async function replaceData(replace: () => Promise<void>): Promise<boolean> {
    undoList.settle();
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

    /** Returns what was saved. `armed` resolves once the top-up has run, to whether it succeeded. */
    save(draft: TaskDraft, target: EditTarget | null = null) {
      const taskIndex = core.currentIndex();
      const saved = previewSave(taskIndex, draft, target, clock.now());
      const [problem] = Object.values(saved.problems);
      if (problem) throw new Error(problem);
      const edited = target ? taskIndex.get(target.ref.taskId)?.task : saved.change.tasks?.[0];
      const armed = core.commit(saved.change);
      undoList.settleSeries(edited?.seriesId);
      repository.purge(deletedTaskIds(saved.change));
      return { ...saved, seriesId: edited?.seriesId, armed };
    },

    ...occurrenceCommands(core, undoList),
    undo: () => undoList.undo(),

    updateSettings: (fields: Partial<Settings>) => core.updateSettings(fields),

    /** Resolves to whether it succeeded; `armedCount` in the state then says how many. */
    async rescheduleAll(): Promise<boolean> {
      await core.alarms.resendAll().catch((error: unknown) => core.noteFailure(error));
      return catchUp();
    },

    async sendTest(): Promise<void> {
      await core.alarms.sendTest();
      await core.topUp();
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
        if (occurrence)
          taskIndex = taskIndex.preview(changeFor(action, occurrence, clock.now().zone), action.at);
      }
      return {
        tasks: taskIndex.all().map(({ task }) => task),
        states: taskIndex
          .all()
          .flatMap((history) => history.statesFrom(-Infinity, { keep: false })),
        settings: repository.settings,
      };
    },

    replaceAll: (contents: Contents, pause?: Parameters<typeof repository.replaceAll>[2]) =>
      replaceData(() => repository.replaceAll(contents, clock.now().instant, pause)),

    eraseAll: () => replaceData(() => repository.erase(clock.now().instant)),
  };
}
