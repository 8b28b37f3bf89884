import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { androidAlarms, iosAlarms } from '@Modules/planner-alarms';
import { clock } from '@Services/Clock/clock';
import { deviceLocale } from '@Services/Display/deviceLocale';
import type { AlarmDevice } from '@Types/alarms';

import { AndroidDevice } from './android/AndroidDevice';
import { IosDevice } from './ios/IosDevice';
import { NotificationPermission } from './shared/notificationPermission';

const store = createMMKV({ id: 'alarms' });
const permission = new NotificationPermission(store);

export const alarmDevice: AlarmDevice =
  Platform.OS === 'ios'
    ? new IosDevice(iosAlarms, permission, clock, deviceLocale, store)
    : new AndroidDevice(androidAlarms, permission, clock);
