import { createMMKV } from 'react-native-mmkv';

import { clock } from '@Services/Clock/clock';
import type { AlarmDevice } from '@Types/alarms';

import { createBrowserDevice } from './web/browserDevice';

export const alarmDevice: AlarmDevice = createBrowserDevice(clock, createMMKV({ id: 'alarms' }));
