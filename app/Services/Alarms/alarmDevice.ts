import { androidAlarms } from '@Modules/planner-alarms';
import { clock } from '@Services/Clock/clock';
import type { AlarmDevice } from '@Types/alarms';

import { AndroidDevice } from './AndroidDevice';

export const alarmDevice: AlarmDevice = new AndroidDevice(androidAlarms, clock);
