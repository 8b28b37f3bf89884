import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Modal, Platform } from 'react-native';

import { GRANTED } from '@Services/Alarms/shared/InMemoryDevice';
import { clock } from '@Services/Clock/clock';
import { createPlanner } from '@Stores/createPlanner';
import { planner } from '@Stores/planner';

import { App } from '../../../../App';
import { openWorld } from '../../../support/world';

export const isAndroid = Platform.OS === 'android';
export const describeAndroid = (name, tests) => isAndroid && describe(name, tests);

/** iOS has none of Android's four other settings. */
export const HEALTHY = isAndroid
  ? { ...GRANTED, exact: true, channelOpen: true, fullScreen: true, batteryUnrestricted: true }
  : GRANTED;

/** Lets promises, effects and short timers run. */
export const settle = (work = () => {}) =>
  act(async () => {
    await work();
    await jest.advanceTimersByTimeAsync(50);
  });

/** A phone at 10:20 on Wednesday 6 January 2027, on which tasks can be set up before `start`. */
export async function newPhone(permission = {}) {
  const world = await openWorld('2027-01-06T10:20');
  const { device } = world;
  device.permission = { ...HEALTHY, ...permission };
  device.openSystemSetting = jest.fn(async () => {});
  // As on a phone, ordinary notifications stay in the system's shade.
  const onAlerts = device.onAlerts.bind(device);
  device.onAlerts = (listener) =>
    onAlerts((alerts) => listener(alerts.filter((alert) => alert.takesScreen)));
  clock.now = world.clock.now;
  return world;
}

/** Wakes the scheduler at that time, whether or not the app is running. */
export function ringAt(world, time) {
  world.jumpTo(time);
  return world.device.catchUp();
}

const appStateListeners = () => AppState.addEventListener.mock.calls.map(([, each]) => each);

export const returnToApp = () =>
  settle(() => appStateListeners().forEach((listener) => listener('active')));

/** Draws a root over a planner newly opened on what the phone has stored. */
export async function start(world, Root = App) {
  world.kill();
  world.planner = createPlanner(world);
  world.kill = world.planner.connect();
  planner.mockReturnValue(world.planner);
  // The app's first catch-up runs once per process, which here is once per file.
  const isFirstStart = appStateListeners().length === 0;
  render(<Root />);
  await settle();
  await (isFirstStart ? settle() : returnToApp());
}

export const button = (name) => screen.getByRole('button', { name });
export const heading = (name) => screen.queryByRole('heading', { name });
export const press = (name) => settle(() => fireEvent.press(button(name)));
export const typeTitle = (text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText('Title'), text));

/** Android's Back: an open modal takes it, or else the newest handler. False if it leaves the app. */
export async function pressBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  let isTaken = true;
  await settle(() => {
    if (modal) modal.props.onRequestClose();
    else isTaken = [...BackHandler.handlers].some((handler) => handler());
  });
  return isTaken;
}

/** The way back that each platform has. */
export const goBack = () => (isAndroid ? pressBack() : press('Back'));
