import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { analyticsOf } from '@Planner/queries/analytics';
import { wallText } from '@Planner/time/text';

import android from '../fixtures/release-1/android.json';
import expected from '../fixtures/release-1/expected.json';
import ios from '../fixtures/release-1/ios.json';
import { memoryStore } from '../support/world';
import { describeOn, openPhone } from './support/phoneWorld';

// Release 1.0.0 wrote the fixtures at 08:45 on 3 March, with an alert on show and a Done and a
// snooze unsaved. `expected` is what it went on to ring and show. Never regenerate them.

const INSTALL = {
  android({ folder }) {
    mkdirSync(join(folder, 'tasks'));
    for (const [name, bytes] of Object.entries(android.files)) {
      writeFileSync(join(folder, name), bytes, 'base64');
    }
  },
  ios: (phone) => phone.installRelease1(ios),
};

for (const [platform, { store }] of Object.entries({ android, ios })) {
  describeOn(platform)(`an update from release 1.0.0 on ${platform}`, () => {
    test.each(['closed', 'opened at once'])('rings and shows the same, %s', async (app) => {
      const world = await openPhone(platform, '2027-03-03T08:45', {
        keyValue: memoryStore(Object.entries(store)),
        prepare: INSTALL[platform],
        staysClosed: app === 'closed',
      });
      await world.settled(world.phone.systemEvent());
      const shown = (await world.phone.shown()).map(({ title }) => title);
      expect(shown).toEqual(expect.arrayContaining(expected.shown));

      await world.runTo('2027-03-12T07:00');
      const rings = world.rings.filter((ring) => !expected.shown.includes(ring.title));
      expect(rings.map((ring) => `${wallText(ring.wall)} ${ring.title}`)).toEqual(expected.rings);

      await world.launch();
      const { overdue, today, upcoming } = world.agenda();
      expect({
        ...expected,
        calendar: world.linesOn('2027-02-26', 36),
        overdue: overdue.map((row) => `${world.describe(row)} +${row.earlier}`),
        today: today.map(world.describe),
        upcoming: upcoming.flat().map(world.describe),
        analytics: analyticsOf(world.state.taskIndex, 30, world.clock.now()),
        armedCount: world.state.armedCount,
      }).toMatchObject(expected);
    });
  });
}
