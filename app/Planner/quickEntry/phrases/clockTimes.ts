import { type Family, found, rule } from '../scan';
import type { NamedTime, Needs } from '../types';
import {
  anyOf,
  BY,
  HOUR_WORD,
  MONEY,
  MONTH,
  NUMBER,
  NUMBER_WORD,
  numberNamed,
  TODAY,
  TOMORROW,
  UNTIL,
  WEEKDAY,
} from '../words';

const AT = `((?:at (?:about |around |approx )?|@ ?|around |${BY} ))?`;
const HOUR = `(?:\\d\\d?|${HOUR_WORD})`;
const HALF_DAY = '(?:[ap]\\.m\\.?|[ap]m)';
/** A thumb hits the semicolon, or a keyboard adds a space. "Room 4: 10am" is still two things. */
const COLON = '(?:[:;]| ?[:;] ?(?=0|1[3-9]|[2-5]\\d))';
const ZONE = anyOf('utc gmt bst cet cest [ecmp][sd]t et pt ist aest jst');
/** A time in another zone is not this clock's time, so it stays in the title. */
const END = `(?: ?-?ish| sharp)?(?! ?(?:${HALF_DAY} )?${ZONE}\\b)`;

function timeNamed(hourWords: string, minute: number, halfDay?: string): NamedTime | null {
  const hour = numberNamed(hourWords);
  if (hour > 23 || minute > 59) return null;
  if (hour === 0 || hour > 12) {
    const contradicts = halfDay?.startsWith(hour === 0 ? 'p' : 'a');
    return contradicts ? null : { hour, minute, form: 'stated' };
  }
  if (!halfDay) return { hour, minute, form: hourWords.startsWith('0') ? 'stated' : 'bare' };
  return { hour: (hour % 12) + (halfDay.startsWith('p') ? 12 : 0), minute, form: 'stated' };
}

const foundTime = (time: NamedTime | null, needs: Needs) => time && found({ times: [time] }, needs);

// "930am", "9.30 pm", "at 9 30 pm"; without "at", "room 9 10am" is a room and a time.
const withHalfDay = rule(
  `${AT}(${HOUR})(?:(?:${COLON}|\\.|(?<=at \\d\\d?) | (?=1[3-9]|[2-5]\\d))?(\\d\\d))? ?(${HALF_DAY}|(?<=\\d)[ap])${END}`,
  ([, at, hour = '', minute, halfDay = '']) => {
    const isOneLetter = halfDay.length === 1 && !minute;
    const needs = !isOneLetter ? 'nothing' : at ? 'closed' : 'preceded';
    return foundTime(timeNamed(hour, Number(minute ?? 0), halfDay), needs);
  },
);

const withColon = rule(
  `${AT}(\\d\\d?)(${COLON})(\\d\\d)(?::00| ?hrs|h)?${END}`,
  ([, at, hour = '', colon = '', minute]) => {
    const mayBeVerse = hour.length === 1 && Number(minute) % 5 !== 0;
    const time = timeNamed(hour, Number(minute));
    // "At 8; 40 chairs needed"
    if (at) return foundTime(time, colon.length > 1 ? 'closed' : 'nothing');
    return foundTime(time, colon === ':' && !mayBeVerse ? 'nothing' : 'neighbour');
  },
);

const PRICING = /\b(?:sell|bid|priced?|valued?)\b/;
const MEASURING = new RegExp(
  `\\b${anyOf('bake roast oven preheat thermostat heating wash')}\\b|${PRICING.source}`,
);

// "at 5", "at five", "tomorrow 9"
const hourAlone = rule(`${AT}(${HOUR})${END}`, ({ input, 1: at, 2: hour = '' }) => {
  const time = timeNamed(hour, 0);
  if (!time || time.hour === 0) return null;
  const isAt = at !== undefined && /^(?:at|@)/.test(at);
  if (time.hour > 12 && (!isAt || MEASURING.test(input))) return null;
  if (at) return foundTime(time, isAt ? 'closedOrPreceded' : 'closed');
  return foundTime(time, 'preceded');
});

// "at 9.30", "at 9 30", "friday 1430": without a colon these are as often prices and amounts.
const hourAndMinute = rule(
  `${AT}(\\d\\d?)(\\.|(?<=at \\d\\d?) )?(\\d\\d)${END}`,
  ({ input, 1: at, 2: hour = '', 3: mark, 4: digits }) => {
    const minute = Number(digits);
    const time = timeNamed(hour, minute);
    const mayBeAmount =
      !hour.startsWith('0') && (at ? !mark && MEASURING.test(input) : MONEY.test(input));
    if (mayBeAmount || (!mark && minute % 5 !== 0)) return null;
    if (at) return foundTime(time, PRICING.test(input) ? 'preceded' : 'closedOrPreceded');
    if ((!mark && !hour.startsWith('0')) || minute % 5 !== 0) return foundTime(time, 'preceded');
    return foundTime(time, time?.form === 'stated' ? 'closed' : 'neighbour');
  },
);

// "1800hrs", "17h30", "at 17h"
const withHours = rule(
  `${AT}(?:(\\d\\d)(?:(\\d\\d) ?(?:hrs|h)|h(\\d\\d))|(?<=at )(\\d\\d?)h(\\d\\d)?)${END}`,
  ([, , hour, beforeUnit, afterUnit, ledHour = hour ?? '', minute = beforeUnit ?? afterUnit]) => {
    const time = timeNamed(ledHour, Number(minute ?? 0));
    return foundTime(time && { ...time, form: 'stated' }, 'closedOrPreceded');
  },
);

const oClock = rule(
  `${AT}(${HOUR}) ?(?:o'? ?clock|ish)(?: (${HALF_DAY}))?${END}`,
  ([, , hour = '', halfDay]) => foundTime(timeNamed(hour, 0, halfDay), 'nothing'),
);

const pastOrTo = rule(
  `${AT}(?:(half)(?: past)?|(?:(?:a )?(quarter)|(5|10|20|25|five|ten|twenty(?:[ -]five)?|${NUMBER}(?= min| past))( min(?:ute)?s?)?) (past|after|to|till?)) (${HOUR})(?: ?(${HALF_DAY}))?${END}`,
  ([words, at, half, quarter, count = '', unit, direction = 'past', hour = '', halfDay]) => {
    const isBefore = direction.startsWith('t');
    const minutes = half ? 30 : quarter ? 15 : numberNamed(count);
    const time = timeNamed(hour, isBefore ? -minutes : minutes, halfDay);
    if (minutes > 59 || (isBefore && /^\d/.test(count) && !at && !unit)) return null;
    // "half one" and "five to ten" are also amounts.
    const isPlain = quarter || unit || words.includes('past');
    return foundTime(time, isPlain ? 'nothing' : at ? 'closedOrPreceded' : 'neighbour');
  },
);

const inWords = rule(
  `${AT}(${HOUR_WORD}|(?:thir|four|fif|six|seven|eigh|nine)teen)[ -](?:(?:hundred )?(?:and )?(?:oh? |(?=ten|eleven|twe|\\w+(?:teen|ty)))(${NUMBER_WORD})|hundred)(?: (${HALF_DAY}))?${END}`,
  ([, at, hour = '', minute = '0', halfDay]) =>
    foundTime(
      timeNamed(hour, numberNamed(minute), halfDay),
      halfDay ? 'nothing' : at ? 'closedOrPreceded' : 'neighbour',
    ),
);

const noonOrMidnight = rule(
  `${AT}(12(?::00)? ?|twelve )?(?:noon|mid[ -]?day|(mid ?night))${END}`,
  ([, at, twelve, midnight]) =>
    foundTime(
      { hour: midnight ? 0 : 12, minute: 0, form: midnight ? 'midnight' : 'stated' },
      at || twelve ? 'nothing' : 'closedOrPreceded',
    ),
);

const ENDS_WITH_DAY = new RegExp(`\\b(?:${TODAY}|${TOMORROW}|${WEEKDAY})$`);
const RANGE_END = `(${HOUR})(?:[:.](\\d\\d))? ?(${HALF_DAY})?`;
/** "7pm until 1 March" */
const NOT_A_DATE = `(?!\\d\\d? (?:of )?${MONTH}(?![a-z]))`;

/** A reminder rings at the start of "2-4pm". */
const range = rule(
  `(from |at |between )?${RANGE_END}(?: ?- ?| (?:to|${UNTIL}) |(?<=between \\S+(?: ${HALF_DAY})?) and )${NOT_A_DATE}${RANGE_END}${END}`,
  (match) => {
    const [words, lead, hour = '', minute, halfDay, lastHour = '', lastMinute, lastHalfDay] = match;
    const last = timeNamed(lastHour, Number(lastMinute ?? 0), lastHalfDay);
    let time = timeNamed(hour, Number(minute ?? 0), halfDay ?? lastHalfDay);
    if (!last || !time || (lead === 'at ' && /^at (?:5|10|20|25) to/.test(words))) return null;
    if (/^(?:at )?(?:five|ten) to/.test(words)) return null;
    // "Room 4 - 5pm"
    const mayBeLabel = !lead && !minute && !halfDay && words.includes(' - ');
    if (mayBeLabel && !ENDS_WITH_DAY.test(match.input.slice(0, match.index))) return null;
    // "11-1pm" starts in the morning.
    if (!halfDay && lastHalfDay && time.hour > last.hour) {
      time = { ...time, hour: (time.hour + 12) % 24 };
    }
    const isPlain = halfDay || lastHalfDay || words.includes(':');
    const needs = isPlain ? 'nothing' : lead ? 'neighbour' : 'preceded';
    return found({ times: [time], lastTime: last }, needs);
  },
);

export const CLOCK_TIMES: Family[] = [
  { cue: /-|\b(?:to|until+|till?|through|thru|and) (?:\d|[otfsen])/, rules: [range] },
  { cue: /[ap]\.?m|\d ?[ap]\b/, rules: [withHalfDay] },
  { cue: /[:;]/, rules: [withColon] },
  { cue: /clock|ish/, rules: [oClock] },
  { cue: new RegExp(`(?:^|\\W)${HOUR}(?:\\W|ish|$)`), rules: [hourAlone] },
  { cue: /\d[. ]?\d\d/, rules: [hourAndMinute] },
  { cue: /\d ?h/, rules: [withHours] },
  {
    cue: /half|quarter|(?:\d|[a-z][enoxrty]|mins?|minutes) (?:past|after|to|till?) /,
    rules: [pastOrTo],
  },
  { cue: new RegExp(`(?:${HOUR_WORD}|teen)[ -]`), rules: [inWords] },
  { cue: /noon|mid/, rules: [noonOrMidnight] },
];
