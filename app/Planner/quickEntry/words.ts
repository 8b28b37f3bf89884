/** Words and fragments of patterns that several kinds of phrase share. None of them captures. */

export const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

const WEEKDAY_STEMS = [/^su/, /^m/, /^t[ue]/, /^w/, /^th/, /^f/, /^sa/];
export const FULL_WEEKDAY = anyOf(`sunday monday tuesday wednesday thursday friday saturday
  we[dn][den]{0,3}sday thurday thrusday thusday tusday teusday saterday satuday firday`);
export const WEEKDAY = `(?:${FULL_WEEKDAY}|${anyOf('sun mon tues? weds? thur?s? fri sat')}\\.?)`;

/** 0 is Sunday. The first letters are enough, and survive the usual misspellings. */
export const weekdayNamed = (word: string): number =>
  WEEKDAY_STEMS.findIndex((stem) => stem.test(word));

export const MONTH = `(?:${anyOf(`january february march april may june july august september
  october november december janurary janury febuary feburary febrary septmber`)}|${anyOf('jan feb mar apr jun jul aug sept? oct nov dec')}\\.?)`;

export const TODAY = anyOf('today 2day tdy tday');
export const TOMORROW = anyOf(
  'tomm?[oa]rr?ow tomm?orr?o tomoz tomo tmrw? tmw tmro tomrw tmrow tomrorow 2morrow 2moro 2moz',
);

const SMALL_NUMBERS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const HOUR_WORD = anyOf(SMALL_NUMBERS.slice(0, 12).join(' '));
export const NUMBER_WORD = `(?:${anyOf(TENS.join(' '))}(?:[ -]${anyOf(
  SMALL_NUMBERS.slice(0, 9).join(' '),
)})?|${anyOf(SMALL_NUMBERS.join(' '))})`;

export const NUMBER = `(?:\\d{1,3}|${NUMBER_WORD})`;

/** Reads digits or a `NUMBER_WORD`. */
export function numberNamed(words: string): number {
  if (/^\d/.test(words)) return Number(words);
  return words.split(/[ -]/).reduce((sum, word) => {
    const tens = TENS.indexOf(word);
    return sum + (tens >= 0 ? (tens + 2) * 10 : SMALL_NUMBERS.indexOf(word) + 1);
  }, 0);
}

export const ORDINAL_DIGITS = '\\d\\d?(?:st|nd|rd|th)';
export const ORDINAL_WORD = `(?:(?:twenty|thirty)[ -])?${anyOf(`first second third fourth fifth sixth
  seventh eighth ninth tenth eleventh twel(?:f|ve)th (?:thir|four|fif|six|seven|eigh|nine)teenth twentieth
  thirtieth`)}`;
export const ORDINAL = `(?:${ORDINAL_DIGITS}|${ORDINAL_WORD})`;

/** Nouns that a number names: "room 12". */
export const NUMBERED = anyOf('chapter room flat unit level part page week year number');

/** Near these, "12.30" is an amount. */
export const MONEY =
  /\b(?:pay|rent|fees?|bill|owes?|transfer|give|send|lend|save|withdraw|costs?)\b/;

// Quick tests that most texts fail, which spare them the long patterns.
export const WEEKDAY_CUE =
  /\b(?:(?:mon|tues?|weds?|thur?s?|fri|sat|sun)s?\b|(?!to|every)\w{3,7}day)/;
export const MONTH_CUE = /(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)/;
export const ORDINAL_CUE =
  /(?:\d(?:st|nd|rd|th)|first|second|third|[rfxnhl]th\b|[ie]eth\b|veth|last|final)/;

export const EVERY = '(?:(?:repeat(?:s|ing)?|recurring) )?(?:eve?ry|each)';
export const WORKDAY = '(?:week ?day|work(?:ing)? ?day|business day|school day)';
export const UNTIL = "(?:until+|'?till?|through|thru)";
export const BY = '(?<!(?:stop|drop|pop|swing|come) )by';
export const AND = '(?:,? (?:and|&|\\+) |, ?| ?[/&+] ?)';

/** Words that begin the next part of a sentence, so the phrase before them describes no noun. */
export const JOINING_WORD = anyOf(`about after and at because before but by for from if in into near
  on or please pls re so then to until till via when while with without w/ i i'm we don't dont
  outside inside opposite sharp latest asap ok thanks as that is it there only again can will
  except starting my our`);

/** The text asks for something to be scheduled, so a day after "for" is when, not what. */
export const ASKS_TO_SCHEDULE = new RegExp(
  `\\b${anyOf(`add(?:ed)? book(?:ed)?(?!\\sclub) put set (?:re)?schedul(?:e|ed) remind\\w* alarms? alert notif\\w+
  nudge calendar appointment appt arranged? due mark create reserve[d]? planned wake\\w* events? forget remember pencil\\w* meeting\\swith`)}\\b`,
);

/** Verbs that tasks begin with, less those that are as often nouns ("Friday run"). */
export const TASK_VERB = anyOf(`add apply ask attend bake book bring buy call cancel change charge
  check clean collect confirm cook defrost do drop email empty feed fetch fill find finish fix get
  give go grab hang have leave lock make meet message mow move need order pack pay phone pick post
  prepare print put read remember remind renew reply return ring see sell send sign start stop
  submit take tell text tidy turn update visit wake wash watch water write`);
