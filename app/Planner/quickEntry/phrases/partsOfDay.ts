import { fixed } from '../days';
import { type Family, found, rule } from '../scan';
import { statedTime } from '../times';
import type { DayPart } from '../types';
import { BY } from '../words';

export const DAY_PART = '(?:morning|afternoon|evening|night|lunch ?time|bed ?time)';

const part = (name: DayPart['name'], hour: number): DayPart => ({ name, usual: hour * 60 });

/** The first that matches wins. */
const PARTS: [RegExp, DayPart][] = [
  [/bed|last thing/, part('night', 22)],
  [/(?:before|after) (?:dinner|supper)/, part('evening', 19.5)],
  [/after lunch/, part('afternoon', 13.5)],
  [/after school/, part('afternoon', 16)],
  [/before (?:work|school)|breakfast/, part('morning', 8)],
  [/end of|eod|cob|close of/, part('afternoon', 17)],
  [/morn|^am|first/, part('morning', 9)],
  [/lunch/, part('midday', 12)],
  [/afternoon|arvo|^pm/, part('afternoon', 15)],
  [/eve|work|dinner|supper|tea/, part('evening', 18)],
];

export const partNamed = (words: string): DayPart =>
  PARTS.find(([pattern]) => pattern.test(words))?.[1] ?? part('night', 20);

const partOfToday = rule(
  `(?:later )?(?:tonight(?:'?s)?|tonite|2nite|2night|this (${DAY_PART}|eve|arvo)(?:'s)?)`,
  ([, words = 'night'], { today }) => found({ day: fixed(today), parts: [partNamed(words)] }),
);

const partOfDay = rule(
  `(?:in (?:the )?|during (?:the )?|(?<=(?:alarm|reminder|event|meeting)s? )for (?:the )?|at |first thing (?:in the )?)(${DAY_PART}|arvo)|(first thing|lunch ?time)|(?:early |late )?(${DAY_PART}|morn|eve|nite|arvo|am|pm)`,
  ([, led, plain, bare]) =>
    found({ parts: [partNamed(led ?? plain ?? bare ?? '')] }, bare ? 'preceded' : 'closed'),
);

/** Points in the day's routine. They say more than an hour does, so a clock time leaves them be. */
export const ROUTINE =
  '(?:after (?:work|school|breakfast|lunch|dinner|supper)|before (?:work|school|breakfast|bed(?:time)?)' +
  '|at (?:breakfast|lunch|dinner|supper|tea)(?: ?time)?|last thing(?: at night)?' +
  `|(?:${BY} |at )?(?:(?:the )?end of (?:the )?day|eod|cob|close of (?:play|business)))`;

const routine = rule(ROUTINE, ([words]) => found({ parts: [partNamed(words)] }, 'closed'));

const thisTime = rule('(?:at )?(?:this|the same|same) time', (_, { now }) =>
  found({ times: [statedTime(now)] }, 'neighbour'),
);

const anyTime = rule(
  '(?:at )?(?:(any ?time)|some ?time|some point)(?: (?:of|in|during) (?:the )?day)?|whenever|all[ -]day|no (?:set )?time',
  ([, plain]) => found({ anyTime: true }, plain ? 'closed' : 'neighbour'),
);

export const PARTS_OF_DAY: Family[] = [
  { cue: /ni(?:ght|te)|this /, rules: [partOfToday] },
  { cue: /morn|noon|eve(?!ry)|night|nite|time|arvo|thing|\b[ap]m\b/, rules: [partOfDay] },
  { cue: /after|before|at [bldst]|thing|(?:end|close) of|eod|cob/, rules: [routine] },
  { cue: /time|point|whenever|all.day/, rules: [thisTime, anyTime] },
];
