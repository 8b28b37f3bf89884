import { MINUTES_PER_DAY } from '../../time';
import { LENGTH_OR_ONE as LEAD, lengthNamed } from '../lengths';
import { type Family, found, rule } from '../scan';
import { AND } from '../words';
import { partNamed } from './partsOfDay';

/** "and remind me", "with an alert" */
export const REMIND_ME =
  "(?:(?:and|but|with|then) )?(?:please |also |don'?t forget to )?" +
  '(?:(?:remind|alert|warn|notify|nudge|ping|tell|wake)(?: me)?(?: again)?|(?:(?:set|add)(?: up)? )?(?:an? )?(?:reminder|alert|alarm|warning))';

const BEFORE =
  '(?:before(?:hand| (?:it|that|this|then|time)(?: (?:starts|begins))?)?|earlier|early|prior|in advance|ahead(?: of time)?)';
const LEADS = new RegExp(LEAD, 'g');
const ASKS_FOR_ALERT = /remind|alert|notif|alarm|warn/;

/** A month counts as longer than any alert can be, and is refused as that. */
function minutesNamed(words: string): number {
  const { months = 0, days = 0, minutes = 0 } = lengthNamed(words) ?? {};
  return (months * 30 + days) * MINUTES_PER_DAY + minutes;
}

// "remind me 40 min before", "a day and an hour before", "with 10 minutes' warning"
const lengthBefore = rule(
  `(?:${REMIND_ME}:? |(?:and|leave|arrive|with) )?(${LEAD}(?:${AND}${LEAD}){0,2})(?: ${BEFORE}|'?s? (warning|notice|reminder))`,
  ({ input, 0: words, 1: leads = '', 2: warning }) => {
    if (warning === 'notice' && !ASKS_FOR_ALERT.test(input)) return null;
    // "1 day and 2 hours before" is two alerts, and "1 hour 30 min before" one.
    const alerts = leads
      .split(/,? and (?!a half)|, | & /)
      .flatMap((lead) => (lead.match(LEADS) ?? []).map(minutesNamed));
    // "Take it 30 min before food" asks for no alert.
    const isAsked = words.endsWith('before') && ASKS_FOR_ALERT.test(input);
    return found({ alerts }, isAsked || warning ? 'nothing' : 'closed');
  },
);

const partBefore = rule(
  `(?:${REMIND_ME} |and )?(?:on )?the (morning|afternoon|evening|night) (?:(before)|of(?: it)?)`,
  ([, part = '', before]) =>
    found({ alerts: [{ daysBefore: before ? 1 : 0, parts: [partNamed(part)] }] }, 'closed'),
);

export const EARLY_ALERTS: Family[] = [
  {
    cue: /before|earl|prior|advance|ahead|warning|notice|s reminder|(?:min|minute|h|hr|hour|day|week|\d\w) reminder/,
    rules: [lengthBefore],
  },
  { cue: /(?:ing|noon|night) (?:before|of)/, rules: [partBefore] },
];
