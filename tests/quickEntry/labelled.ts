import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import fixture from '../fixtures/phrases.json';

const FOLDER = join(__dirname, 'phrases');
const REPEATS = ['daily', 'weekly', 'monthly'];

/**
 * The files hold model-labelled phrases, one a line:
 *
 *     @ now [mdy]                  applies to the lines below
 *     text                         nothing is read
 *     text | unsupported           a repeat that cannot be kept
 *     text | title | values        any of: date, time, repeat, ..until
 */
function readFile(name) {
  let now, order;
  return readFileSync(join(FOLDER, name), 'utf8')
    .split('\n')
    .flatMap((line) => {
      if (line.startsWith('@ ')) [, now, order = 'dmy'] = line.split(' ');
      if (!line || /^[@#] /.test(line)) return [];
      const [text, title, values] = line.split('|').map((cell) => cell.trim());
      const value = (fits) => values?.split(' ').find(fits) ?? null;
      const expected = {
        title: values === undefined ? text : title,
        date: value((word) => /^\d{4}-/.test(word)),
        time: value((word) => word.includes(':')),
        repeat: value((word) => REPEATS.includes(word)) ?? 'none',
        until: value((word) => word.startsWith('..'))?.slice(2) ?? null,
        unsupported: title === 'unsupported',
      };
      return [{ text, now, order, expected }];
    });
}

export const LABELLED = [
  ...fixture.map(({ text, ...fields }) => ({
    text,
    now: '2027-01-06T10:20',
    order: 'dmy',
    expected: { unsupported: false, ...fields },
  })),
  ...readdirSync(FOLDER).flatMap(readFile),
];
