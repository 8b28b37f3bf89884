import type { Settings, TaskDetails } from '@Types/records';

import { DEFAULT_COLOUR } from './swatches';

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  snoozeMinutes: 10,
  defaultColour: DEFAULT_COLOUR,
  weekStart: 'mon',
  fullScreenDefault: false,
  ringAgainDefault: null,
  colourNames: {},
  lastExportAt: null,
  sound: true,
  vibrate: true,
  onboardingDone: false,
};

export const FULL_SCREEN_RING_AGAIN = 10;

export const newDetails = (settings: Settings): TaskDetails => ({
  title: '',
  notes: null,
  colour: settings.defaultColour,
  fullScreen: settings.fullScreenDefault,
  anyTime: false,
  earlyAlerts: [],
  ringAgain:
    settings.ringAgainDefault ?? (settings.fullScreenDefault ? FULL_SCREEN_RING_AGAIN : null),
});
