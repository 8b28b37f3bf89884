import { wallText } from '@Planner/time/text';
import { InMemoryDevice } from '@Services/Alarms/shared/InMemoryDevice';
import { clock } from '@Services/Clock/clock';
import { createPlanner } from '@Stores/createPlanner';

import { zoneNamed as mockZoneNamed } from '../../support/time';
import { draft, memoryStore } from '../../support/world';

let mockZoneId;

jest.mock('@Modules/planner-alarms', () => ({
  commonAlarms: {
    zoneId: () => mockZoneId,
    zoneOffset: (zoneId, instant) => mockZoneNamed(zoneId).offsetAt(instant),
  },
}));

// As under Hermes, the engine's own zone never changes here: only the device's does.
beforeEach(() => {
  mockZoneId = 'Europe/London';
  jest.useFakeTimers({ now: Date.parse('2027-03-17T18:00Z') });
});
afterEach(() => jest.useRealTimers());

test.each([
  ['America/New_York', '2027-03-17T14:00'],
  ['Asia/Kathmandu', '2027-03-17T23:45'],
  ['Pacific/Kiritimati', '2027-03-18T08:00'],
])("the clock reads the device's new zone, %s, and not the engine's", (zoneId, time) => {
  expect(wallText(clock.now().wall)).toBe('2027-03-17T18:00');
  mockZoneId = zoneId;
  expect([clock.now().zone.id, wallText(clock.now().wall)]).toEqual([zoneId, time]);
});

test("a running app arms, saves and rings by the device's new zone", async () => {
  const rings = [];
  const device = new InMemoryDevice(clock, undefined, (posted) => rings.push(...posted));
  const planner = createPlanner({ keyValue: memoryStore(), clock, device });
  await planner.save(draft('Call home', '2027-03-17T20:00')).armed;
  expect(planner.store.getState().nextAlarm.fireAt).toBe(Date.parse('2027-03-17T20:00Z'));

  mockZoneId = 'America/New_York';
  await planner.catchUp();
  expect(planner.store.getState().nextAlarm.fireAt).toBe(Date.parse('2027-03-18T00:00Z'));
  // Already past in London, and an hour ahead in New York.
  const { nextRing, armed } = planner.save(draft('Lunch', '2027-03-17T15:00'));
  await armed;
  expect(nextRing).toBe(Date.parse('2027-03-17T19:00Z'));

  jest.setSystemTime(Date.parse('2027-03-17T23:59Z'));
  await planner.catchUp();
  expect(rings.map(({ title }) => title)).toEqual(['Lunch']);
});
