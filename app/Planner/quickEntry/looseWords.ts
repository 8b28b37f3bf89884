// Words that may say when and that chrono-node does not know. An asterisk is a word that was read.
import { NUMBER_WORD, NUMBERED } from './words';

export interface LooseWords {
  pattern: RegExp;
  gives: 'day' | 'time' | 'repeat' | 'detailOfRepeat' | 'earlyAlert';
  /** Worth a notice even when nothing else was read. */
  isPlain: boolean;
  /** Puts the words in a form that the rules can make an offer of. */
  rewrite?: (words: string) => string;
}

export const MONTH_STEM = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const MONTH = `${MONTH_STEM}(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?`;
const NTH = '(?:st|nd|rd|th)';
const HOUR = '(?:1[0-2]|[1-9]|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)';
const FEAST =
  "(?:christmas(?: day| eve)?|xmas|easter|thanksgiving|the new year|(?:mother|father)'?s day)";
const AT_END = '(?= ?(?:$|[,.!*]))';
const BEFORE_HOUR = new RegExp(`^(?:(?:@|around|by|for|or|it'?s|it is) ?)?(?=\\d|${HOUR})`);

const REWRITES: Partial<Record<LooseWords['gives'], LooseWords['rewrite']>> = {
  time: (words) =>
    words
      .replace(/^in \d+$/, '$& min')
      .replace(/^(.+) timer$/, 'in $1')
      .replace(BEFORE_HOUR, 'at '),
  day: (words) => words.replace(/^(\d+)[.-](\d+)$/, '$1/$2'),
};

const loose =
  (isPlain: boolean) =>
  (gives: LooseWords['gives'], ...patterns: string[]): LooseWords => ({
    pattern: new RegExp(`(?<![\\w'$#/:.-])(?:${patterns.join('|')})(?![\\w'%/-]|[:.]\\d)`, 'g'),
    gives,
    isPlain,
    rewrite: REWRITES[gives],
  });
const plain = loose(true);
const faint = loose(false);

export const LOOSE_REPEAT = plain(
  'repeat',
  '(?:every|each) (?:\\w+ ){0,2}?(?:\\w*day|week|month|year|hour|min|night|morning|evening)\\w*',
  '(?:mon|tues|wednes|thurs|fri|satur|sun)days',
);

export const LOOSE_WORDS = [
  faint(
    'earlyAlert',
    '(?:\\w+ )?(?:min|minute|hour|day|night|evening|week|month)s? (?:before|after|earlier|prior|ahead)',
  ),
  faint(
    'detailOfRepeat',
    `(?:in|of|during|until|till) (?:${MONTH}|the (?:holidays|summer|winter))|(?:in )?(?:day|week) \\d+`,
    '(?:except|apart from|excluding|but not) \\w+',
    `\\w+${NTH}(?= (?:to|and) )`,
  ),
  faint(
    'repeat',
    '(?:bi-?)?(?:dai|night|week|fortnight|month|quarter|year|hour|annual)ly|annual',
    'every ?day|all days|always|weekdays?|weekends|every \\w+|repeat(?:s|ing|ed)?|recurr(?:ing|ent)',
  ),
  plain(
    'day',
    `${MONTH} (?:the )?${NUMBER_WORD}`,
    `(?<!'s )(?:the )?\\d\\d?${NTH}${AT_END}`,
    `(?:on|in|over|at|by|before|after) (?:${FEAST}|q[1-4]|20[2-9]\\d)${AT_END}`,
  ),
  faint(
    'day',
    `(?:on|by|next|this|in|of|all) ${MONTH}|(?!jan|mar|apr|may|jun|aug)${MONTH}`,
    `(?:on|by|next|this) (?:the )?(?:(?:twenty |thirty )?\\w+${NTH}${AT_END}|\\d\\d?|term)`,
    `(?:${HOUR}|an?|few) (?:day|week|month)s? (?:after|from|on|later|out)`,
    `\\d\\d?${NTH}|(?:on )?(?:(?:the )?weekend|pay ?day|${FEAST})${AT_END}`,
    `[1-3]?\\d[.-](?:1[0-2]|[1-9])${AT_END}`,
  ),
  plain(
    'time',
    `(?:0\\d|1[3-9]|2[0-3])[.h][0-5]\\d${AT_END}`,
    `(?:from|between) ${HOUR} (?:to|and|till) ${HOUR}${AT_END}|(?<=\\* )or ${HOUR}${AT_END}`,
    `(?:in|for) the (?:morning|afternoon|evening)${AT_END}`,
    `${HOUR} (?:\\w+ )?(?:o'? ?clock|[ap]m)|(?:at|@) ?\\d+(?::\\d+| ?[ap]m)`,
    `in [1-9]?[05]$|(?!a )\\w+ (?:min\\w*|hour) timer`,
  ),
  faint(
    'time',
    `(?:at|@|around|by|for|it'?s|it is) ?(?:${HOUR}|\\w+teen|twenty|\\d{3,4}|\\d\\d?\\.\\d\\d)(?! (?:min|hour|day|week|month|year|people))|at ${HOUR} hours`,
    `(?<=\\* )${HOUR}|(?<!${NUMBERED} )${HOUR}(?:\\.?[0-5][05])?(?= \\*)`,
    `(?:morning|afternoon|evening|night)s?${AT_END}|dawn|dusk|twilight|sun(?:rise|set)`,
    '(?:morning|afternoon|evening)(?= (?:meeting|appointment|alarm|reminder|event))',
    '(?<=\\* )(?:after|before) \\w+',
  ),
];
