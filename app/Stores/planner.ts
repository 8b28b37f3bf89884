import { alarmDevice } from '@Services/Alarms/alarmDevice';
import { clock } from '@Services/Clock/clock';
import { deviceStore } from '@Services/Storage/deviceStore';

import { createPlanner, type Planner } from './createPlanner';

let opened: Planner | undefined;

/** The device's planner, opened at first use. Throws if the store cannot be opened. */
export function planner(): Planner {
  if (!opened) {
    opened = createPlanner({ keyValue: deviceStore, clock, device: alarmDevice });
    opened.connect();
  }
  return opened;
}
