import { Appearance, AppState } from 'react-native';

import { MS_PER_MINUTE } from '@Planner/time';
import { clock } from '@Services/Clock/clock';
import { onOtherWriter } from '@Services/Storage/otherWriters';

import { applyTheme, followLocale } from './appearance';
import { planner } from './planner';

let isRunning = false;
let timer: ReturnType<typeof setTimeout> | undefined;

function waitForNextMinute(): void {
  clearTimeout(timer);
  timer = setTimeout(catchUpNow, MS_PER_MINUTE - (clock.now().instant % MS_PER_MINUTE));
}

export function catchUpNow(): void {
  void planner().catchUp();
  waitForNextMinute();
}

/** From the first screen on, keeps the state in step with the clock, the device and other tabs. */
export function keepCurrent(): void {
  if (isRunning) return;
  const { store, catchUp } = planner();
  isRunning = true;

  applyTheme(store.getState().settings.theme);
  store.subscribe(({ settings }, before) => {
    if (settings.theme !== before.settings.theme) applyTheme(settings.theme);
  });
  Appearance.addChangeListener(() => applyTheme());
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    followLocale();
    catchUpNow();
  });
  onOtherWriter(() => void catchUp());
  waitForNextMinute();
}
