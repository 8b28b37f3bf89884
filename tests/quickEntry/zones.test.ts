import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { readQuickEntry } from '@Planner/quickEntry';

import { LABELLED } from './labelled';

/** Each zone with a time inside its spring gap, or a plain one where clocks never change. */
const ZONES = [
  ['Europe/London', '2027-03-28T01:30'],
  ['America/New_York', '2027-03-14T02:30'],
  ['America/Santiago', '2027-09-05T00:30'],
  ['Australia/Lord_Howe', '2027-10-03T02:15'],
  ['Pacific/Kiritimati', '2027-12-31T23:59'],
];

// A running process cannot change its zone from inside Jest, so each zone gets its own.
const program = buildSync({
  stdin: {
    contents: `import { readQuickEntry } from './app/Planner/quickEntry';
      const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      console.log(JSON.stringify({ zone, read: CALLS.map((call) => readQuickEntry(...call)) }));`,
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

test.each(ZONES)('%s reads the same before and inside %s', (zone, inside) => {
  const calls = [`${inside.slice(0, 10)}T00:00`, inside].flatMap((now) =>
    LABELLED.map(({ text, order }) => [text, now, order]),
  );
  expect(readIn(zone, calls)).toEqual({ zone, read: calls.map((call) => readQuickEntry(...call)) });
});

test('a time that the clocks skip is kept as typed', () => {
  const { read } = readIn('Europe/London', [
    ['Feed tomorrow 1:30am', '2027-03-27T22:00'],
    ['Feed 28 March at 1:30am', '2027-03-01T09:00'],
    ['Feed in 45 min', '2027-03-28T00:45'],
  ]);
  expect(read.map(({ date, time }) => `${date}T${time}`)).toEqual(
    Array(3).fill('2027-03-28T01:30'),
  );
});
