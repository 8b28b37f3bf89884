import { DEFAULT_COLOUR } from '@Constants/swatches';
import type { Reserve } from '@Types/alarms';
import type { Instant, Moment, WallTime } from '@Types/time';

/** No task has this id, so the top-up and the planner leave the test alarm alone. */
export const TEST_TASK_ID = 'planner:test-alarm';
/** Long enough to lock the phone. */
export const TEST_DELAY_MS = 10_000;

const TITLE = 'Test alarm';

/** A reserve of one ring, which takes the same path as any other and none of the 50 places. */
export const testReserve = (shownTime: WallTime, fireAt: Instant): Reserve => ({
  taskId: TEST_TASK_ID,
  seriesId: TEST_TASK_ID,
  stamp: String(fireAt),
  title: TITLE,
  colour: DEFAULT_COLOUR,
  fullScreen: true,
  times: [],
  exceptions: [
    {
      taskId: TEST_TASK_ID,
      occurrenceAt: shownTime,
      dueAt: shownTime,
      snoozedUntil: fireAt,
      title: TITLE,
    },
  ],
  quietUntil: 0,
  runsDry: false,
});

export const newTestReserve = (now: Moment): Reserve =>
  testReserve(now.wall, now.instant + TEST_DELAY_MS);
