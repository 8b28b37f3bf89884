import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import fixture from '../fixtures/phrases.json';
import { NOW } from './summary';

const FOLDER = join(__dirname, 'phrases');

/**
 * The files hold model-labelled phrases, one a line:
 *
 *     @ now [mdy] [selected day]    applies to the lines below
 *     text                          nothing is read or doubted
 *     text | summary                as `summaryOf` writes it
 */
function readFile(name) {
  let options;
  return readFileSync(join(FOLDER, name), 'utf8')
    .split('\n')
    .flatMap((line) => {
      if (line.startsWith('@ ')) {
        const [, now, ...rest] = line.split(' ');
        const selected = rest.find((word) => word !== 'mdy');
        options = { now, selected, dateOrder: rest.includes('mdy') ? 'mdy' : 'dmy' };
      }
      if (!line || /^[@#] /.test(line)) return [];
      const [text, ...summary] = line.split(' | ');
      return [{ text, options, reads: summary.join(' | ') || '= | -' }];
    });
}

export const LABELLED = [
  ...fixture.map((phrase) => ({ ...phrase, options: { now: NOW } })),
  ...readdirSync(FOLDER).flatMap(readFile),
];
