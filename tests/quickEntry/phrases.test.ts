import { LABELLED } from './labelled';
import { summaryOf } from './summary';

test.each(LABELLED)('$text (at $options.now)', ({ text, options, reads }) => {
  expect(summaryOf(text, options)).toBe(reads);
});
