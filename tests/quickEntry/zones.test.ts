import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { zoneNamed } from '@Planner/time/namedZone';

import { LABELLED } from './labelled';
import { read, summaryOf, valuesText } from './summary';

/** Each zone with a time inside its spring gap, or a plain one where clocks never change. */
const ZONES = [
  ['Europe/London', '2027-03-28T01:30'],
  ['America/Santiago', '2027-09-05T00:30'],
  ['Pacific/Kiritimati', '2027-12-31T23:59'],
];

// A running process cannot change its zone from inside Jest, so each zone gets its own.
const program = buildSync({
  stdin: {
    contents: `import { summaryOf } from './tests/quickEntry/summary';
      const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      console.log(JSON.stringify({ zone, read: CALLS.map((call) => summaryOf(...call)) }));`,
    resolveDir: join(__dirname, '../..'),
  },
  bundle: true,
  platform: 'node',
  write: false,
}).outputFiles[0].text;

function readIn(zone, calls) {
  const input = `const CALLS = ${JSON.stringify(calls)};\n${program}`;
  const options = { input, env: { ...process.env, TZ: zone }, maxBuffer: 2 ** 24 };
  return JSON.parse(execFileSync(process.execPath, ['-'], options).toString());
}

test.each(ZONES)("the engine's zone %s changes no reading at %s", (zone, now) => {
  const calls = LABELLED.filter((_, index) => index % 3 === 0).map(({ text, options }) => [
    text,
    { ...options, now },
  ]);
  expect(readIn(zone, calls)).toEqual({ zone, read: calls.map((call) => summaryOf(...call)) });
});

test.each([
  ['Feed tomorrow 1:30am', '2027-03-27T22:00', '2027-03-28 01:30'],
  ['Feed in 45 min', '2027-03-28T00:45', '2027-03-28 02:30'],
  ['Feed in 8 hours', '2027-10-30T22:00', '2027-10-31 05:00'],
  ['Feed in 45 min', '2027-10-31T01:30', '2027-10-31 02:00'],
])('in London, "%s" typed at %s is %s', (text, now, expected) => {
  expect(valuesText(read(text, { now, zone: zoneNamed('Europe/London') }))).toBe(expected);
});
