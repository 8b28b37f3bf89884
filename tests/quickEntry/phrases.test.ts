import { readQuickEntry } from '@Planner/quickEntry';

import { LABELLED } from './labelled';

test.each(LABELLED)('$text (at $now)', ({ text, now, order, expected }) => {
  expect(readQuickEntry(text, now, order)).toMatchObject(expected);
});
