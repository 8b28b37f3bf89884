import { DEFAULT_COLOUR } from '@Constants/swatches';
import type { AlarmPlan } from '@Types/alarms';
import type { Instant, Moment, WallTime } from '@Types/time';

/** No task has this id, so the top-up and the planner leave the test alarm alone. */
export const TEST_TASK_ID = 'planner:test-alarm';
/** Long enough to lock the phone. */
export const TEST_DELAY_MS = 10_000;

/** A plan of one ring, which takes the same path as any other and none of the 50 places. */
export const testPlan = (shownTime: WallTime, fireAt: Instant): AlarmPlan => ({
  taskId: TEST_TASK_ID,
  seriesId: TEST_TASK_ID,
  // The top-up reads the time from this.
  version: String(fireAt),
  groups: [
    {
      // Only a snooze can ring between two minutes.
      shared: {
        kind: 'snooze',
        leadMinutes: 0,
        snoozedUntil: fireAt,
        title: 'Test alarm',
        notes: null,
        colour: DEFAULT_COLOUR,
        fullScreen: true,
        againMinutes: null,
        createdAt: 0,
      },
      occurrences: [shownTime],
      movedBy: 0,
    },
  ],
  quietUntil: 0,
  coversFrom: 0,
  continuesAfter: false,
});

export const newTestPlan = (now: Moment): AlarmPlan =>
  testPlan(now.wall, now.instant + TEST_DELAY_MS);
