import type { Instant } from './time';

export interface PermissionState {
  notifications: 'granted' | 'denied' | 'undetermined';
  /** False while alarms are off: denied, or not yet asked on a platform that must ask first. */
  canRing: boolean;
  /** The rest are null on a platform that has no such thing. */
  exact: boolean | null;
  channelOpen: boolean | null;
  fullScreen: boolean | null;
  batteryUnrestricted: boolean | null;
  alarmVolumeOn: boolean | null;
  /** False while Do Not Disturb blocks alarms. */
  alarmsBreakThrough: boolean | null;
  exemptFromHibernation: boolean | null;
  soundsAllowed: boolean | null;
  showsOnLockScreen: boolean | null;
  timeSensitive: boolean | null;
  /** iOS's permission for alarms that sound through the silent switch. Null until first asked. */
  systemAlarms: boolean | null;
  /** The platform's last failure to arm or post. */
  lastFailure: { at: Instant; message: string } | null;
}

export type SystemSetting =
  | 'notifications'
  | 'channel'
  | 'exact'
  | 'fullScreen'
  | 'battery'
  | 'volume'
  | 'doNotDisturb'
  | 'hibernation';
