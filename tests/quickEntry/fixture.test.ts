import { readQuickEntry } from '@Planner/quickEntry';

import phrases from '../fixtures/phrases.json';

test.each(phrases)('$text', ({ text, ...expected }) => {
  expect(readQuickEntry(text, '2027-01-06T10:20')).toMatchObject({
    unsupported: false,
    ...expected,
  });
});
