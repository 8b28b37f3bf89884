// Finds unread words that may say when, by what each word is and where it stands. It knows no
// phrases, so it also finds those that no rule foresaw. An asterisk is a word that was read.
import { matchesIn, textAfter, textBefore } from './source';
import type { Span } from './types';
import { anyOf, JOINING_WORD, MONEY, NUMBER_WORD, NUMBERED, ORDINAL_WORD } from './words';

/** What the text has given so far. */
export interface Given {
  day: boolean;
  time: boolean;
  /** The time is an hour, and not only a part of the day. */
  clock: boolean;
  repeat: boolean;
  /** The text asks for an alarm or a reminder. */
  asks: boolean;
  /** Something was read or an alarm asked for, so a word of the calendar is likely to say when. */
  expectsWhen: boolean;
}

const NUMBER = `(?:\\d{1,4}(?:[:.,;h/-]\\d\\d?)?(?:[ap]m?)?|\\d\\d?[hm]|${NUMBER_WORD}|hundred|half|quarter)`;
const ORDINAL = `(?:\\d\\d?(?:st|nd|rd|th)|${ORDINAL_WORD})`;
const TIME = anyOf(`mornings? afternoons? arvo evenings? (?:over)?nights? noon midday midnight dawn
  dusk twilight sun(?:rise|set|up|down) (?:bed|lunch|dinner|tea|day)time (?<!\\bi\\s)[ap]\\.?m o'?clock secs?
  seconds mins? minutes? hrs? hours? (?<!this\\s)later`);
const SHORT_WEEKDAY = anyOf('mon tues? weds? thur?s? fri sats? sun');
const DAY = anyOf(`(?:mon|tues|wednes|thurs|fri|satur|sun|pay)day ${SHORT_WEEKDAY} days? sleeps
  weeks? wks? weekend wke?nd fortnights? mths? months? (?:new\\s)?years? term q[1-4] spring summer autumn winter christmas xmas easter thanksgiving
  (?:mother|father|labou?r|memorial|independence|veteran|president)'?s?\\sday
  halloween hanukkah passover ramadan eid diwali jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may
  june? july? aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`);
const REPEAT =
  anyOf(`every everyday (?:bi-?)?(?:dai|night|week|wk|fortnight|month|mth|quarter|year|hour|hr)ly
  annual(?:ly)? weekdays? weekends always repeat\\w* re(?:oc)?curr\\w+ regularly`);

/** After these, a word of the calendar says when in any text. */
const TIME_LEAD = anyOf(
  `at @ on in by around before b4 after until till? during over between next this each except excluding
  (?:end|start)\\sof`,
);
/** After these, a number is a time in a text that has one already: "at 2 then 6", "9 not 10". */
const RIVAL_LEAD = /(?:\b(?<!look )at|@|then|not|starts|begins|opens) $/;
/** These lead to a day as often as to what the task is about: "gift for Christmas". */
const OTHER_LEAD = anyOf("for to from of it'?s is all alternat\\w+");
const FILLER = anyOf(`the an? and or other few couple following past rest early late mid`);

const KEY = `(?:${ORDINAL}|${NUMBER}|${TIME}|${DAY}|${REPEAT})`;
const LINK = `(?:${TIME_LEAD}|${OTHER_LEAD}|${FILLER})`;
const START = "(?<![\\w'$#/:.-])";
const END = "(?![\\w'%/-]|[:.,]\\d)";
const word = (pattern: string): RegExp => new RegExp(`${START}${pattern}${END}`);

const KEYS = new RegExp(`${START}${KEY}${END}`, 'g');
const ONLY_LINKS = new RegExp(`^ (?:${LINK} )*$`);
const LINKS_BEFORE = new RegExp(`(?:^|[^\\w'-])((?:${LINK} )*)$`);
const HAS = {
  time: word(TIME),
  day: word(DAY),
  repeat: word(REPEAT),
  ordinal: word(ORDINAL),
  timeLead: word(TIME_LEAD),
  otherLead: word(OTHER_LEAD),
};
/** No noun follows, so the words describe nothing. */
const CLOSES = new RegExp(
  `^(?: ?(?:$|[,;:.!?()*]|- )| (?:${JOINING_WORD}|past|timer|alarm|reminder)\\b)`,
);
const NAMES_NUMBER = new RegExp(`(?:\\b${NUMBERED}|'s) $`);
/** Alone, these are as often a name, a verb or a plain noun. */
const WEAK =
  /^(?:jan|mar|march|april|may|june|august|spring|first|second|minute|day|year|term|hr|sat|sun|wed|sleeps)$/;
/** These say when in any text: "sat 9,30", "1st of month". */
const PLAIN_PAIR = new RegExp(`^(?:${SHORT_WEEKDAY} \\d|${ORDINAL} month$)`);
const RELATIVE = /^ (?:before|after|earlier|prior|ahead|from|out)\b/;
const CLOCK = /^(?:0\d|1[3-9]|2[0-3])[.h][0-5]\d$|:|\d[ap]m$/;
const QUARTER_HOUR = /^1?\d\.(?:15|30|45)$/;
const HOUR_LEAD = /(?:at|@|around|by|for) $/;
const MAY_BE_HOUR = /^(?:[a-z]|(?:1?\d|2[0-3])(?:[:.h/-]?\d\d?)?[a-z]*$)/;

/** Words of the calendar and numbers in a row, with the small words that lead to them. */
interface Run extends Span {
  lead: string;
  keys: string[];
}

function runsIn(unread: string): Run[] {
  const runs: Run[] = [];
  for (const { 0: key, index } of matchesIn(unread, KEYS)) {
    const end = index + key.length;
    const last = runs[runs.length - 1];
    if (last && ONLY_LINKS.test(unread.slice(last.end, index))) {
      last.keys.push(key);
      last.end = end;
    } else {
      const [, lead = ''] = LINKS_BEFORE.exec(textBefore(unread, { start: index, end })) ?? [];
      runs.push({ start: index - lead.length, end, lead, keys: [key] });
    }
  }
  return runs;
}

/** What stands around a run. */
interface Place {
  before: string;
  after: string;
  isClosed: boolean;
  hasTimeLead: boolean;
  isLed: boolean;
  followsRead: boolean;
  isBesideRead: boolean;
  /** It moves what was read: "2 hours" before "after lunch". */
  shiftsRead: boolean;
}

/** "Wk on Friday" */
const isWeekOn = ({ start }: Run, folded: string): boolean =>
  /^(?:\w+ )?w(?:ee)?ks? on /.test(folded.slice(start));

function placeOf(run: Run, unread: string, folded: string): Place {
  const [before, after] = [textBefore(unread, run), textAfter(unread, run)];
  const hasTimeLead = HAS.timeLead.test(run.lead);
  const followsRead = /\*[ ,]?(?: ?[:.-] )?$/.test(before);
  return {
    before,
    after,
    isClosed: CLOSES.test(after),
    hasTimeLead,
    isLed: hasTimeLead || HAS.otherLead.test(run.lead),
    followsRead,
    shiftsRead:
      after.startsWith(' *') && (RELATIVE.test(textAfter(folded, run)) || isWeekOn(run, folded)),
    isBesideRead: followsRead || /^ (?:(?:and|or|to|of) (?:the )?)?(?:last )?\*/.test(after),
  };
}

function wordsMaySayWhen(
  { lead, keys }: Run,
  place: Place,
  field: 'day' | 'time',
  given: Given,
): boolean {
  const { after, isClosed, hasTimeLead, isLed, isBesideRead } = place;
  const isWeak = WEAK.test(keys.join(' '));
  if (keys.length > 2 || PLAIN_PAIR.test(keys.join(' '))) return true;
  if (isClosed && hasTimeLead && (!isWeak || lead.endsWith('end of '))) return true;
  if (!given.expectsWhen) return false;
  if (place.shiftsRead) return true;
  if (RELATIVE.test(after)) return given.asks || !given.time;
  // "For 20 minutes" is how long the task lasts, and "for 4 weeks" how long its repeat does.
  if (lead === 'for ' && keys.length > 1)
    return field === 'day'
      ? given.repeat || !given.day
      : !given.day && !given.time && !given.repeat;
  if (isWeak) return isLed && !/^(?:for|to|from) $/.test(lead) && (isClosed || !given[field]);
  if (given[field]) return isClosed && isBesideRead && (keys.length > 1 ? lead !== '' : isLed);
  return isClosed || isLed || isBesideRead || (field === 'time' && keys.length === 1);
}

function numbersMaySayWhen({ lead, keys }: Run, place: Place, given: Given): boolean {
  const { before, after, isClosed, hasTimeLead, isLed, followsRead, isBesideRead } = place;
  const [first = ''] = keys;
  const words = keys.join(' ');
  if (NAMES_NUMBER.test(before) || (words === 'one' && !HOUR_LEAD.test(lead))) return false;
  if (HAS.ordinal.test(words)) {
    const isDigits = /^\d/.test(first);
    if (!given.expectsWhen) return isClosed && isDigits;
    if (given.day) return isClosed && isBesideRead && !WEAK.test(words);
    return isDigits || (isClosed && isLed);
  }
  // "From 2 to 4", "half 3", "at 8", "17.30" and "in 25" are times in any text.
  const isPair = /(?:from|between) $/.test(lead) || /^(?:half|quarter) (?!half)/.test(words);
  if (isClosed && keys.length === 2 && isPair) return true;
  if (isClosed && /^\d\d?[./]\d\d? \d\d?[.:]\d\d$/.test(words)) return true;
  if (isClosed && lead === 'at ' && /^(?:\d|1[0-2])$/.test(words)) return true;
  if (isClosed && QUARTER_HOUR.test(first) && !MONEY.test(before)) return true;
  if (isClosed && CLOCK.test(first) && (isLed || !first.includes(':'))) return true;
  if (lead.endsWith('in ') && /^\d\d?$/.test(first) && !after) return true;
  if (!given.expectsWhen) return false;
  if (!given.day && keys.length === 2 && after.startsWith(' *')) return true;
  if (!given.clock) {
    const isPlaced =
      followsRead || HOUR_LEAD.test(lead) || (isClosed && (isLed || isBesideRead || given.asks));
    // With a part of the day, only a twelve-hour clock's number can be its hour.
    const fitsPart = !given.time || !(Number(first) > 12);
    return isPlaced && fitsPart && MAY_BE_HOUR.test(first) && !after.startsWith(' people');
  }
  if (MAY_BE_HOUR.test(first) && RIVAL_LEAD.test(before + lead)) return true;
  // A number on the end of a time, or in a list with it, is likely a part that the rules missed.
  return (
    isClosed && keys.length < 3 && (followsRead || /^ (?:and|or) \*/.test(after) || hasTimeLead)
  );
}

function maySayWhen(run: Run, place: Place, given: Given): boolean {
  const words = run.keys.join(' ');
  if (HAS.repeat.test(words) && given.expectsWhen && !given.repeat) return true;
  if (run.keys.every((key) => HAS.repeat.test(key))) return false;
  const field = HAS.time.test(words) ? 'time' : HAS.day.test(words) ? 'day' : null;
  return field ? wordsMaySayWhen(run, place, field, given) : numbersMaySayWhen(run, place, given);
}

/** Small words that would read oddly at the start of a notice. */
const OPENING = /^(?:(?:an?|and|is|\w+(?= in )) )*/;

export function findLeftovers(unread: string, folded: string, given: Given): Span[] {
  return runsIn(unread)
    .filter((run) => maySayWhen(run, placeOf(run, unread, folded), given))
    .map((run) => ({
      start: run.start + (OPENING.exec(run.lead)?.[0].length ?? 0),
      end: run.end + (RELATIVE.exec(textAfter(unread, run))?.[0].length ?? 0),
    }));
}

const OPENS_WITH_NUMBER = new RegExp(`^${NUMBER}\\b`);
const BARE_LEAD = new RegExp(`^(?:(?:${OTHER_LEAD}|and|or|around|by|@) )*`);

/** Puts leftover words in a form that the rules can make an offer of: "at 9" for "9". */
export function reworded(words: string): string {
  const bare = words
    .replace(BARE_LEAD, '')
    .replace('sleeps', 'days')
    .replace(/([a-z]{2})(?=\d)/, '$1 ')
    .replace(/(\d)[,;](?=\d\d)/, '$1:');
  if (/^(?:breakfast|lunch|tea|dinner|supper)/.test(bare)) return `at ${bare}`;
  const [minutes] = /\bin \d+$/.exec(bare) ?? [];
  if (minutes) return `${minutes} min`;
  if (/^\w+ (?:min|hour|hr|day|week|month)\w*$/.test(bare)) return `in ${bare}`;
  if (/^\d+[.-]\d$|^(?:2[4-9]|3\d)[.-]\d\d$/.test(bare)) return bare.replace(/[.-]/, '/');
  return OPENS_WITH_NUMBER.test(bare) && !HAS.day.test(bare) ? `at ${bare}` : bare;
}
