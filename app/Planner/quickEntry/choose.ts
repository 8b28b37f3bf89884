import { continues, hasOwnPreposition } from './context';
import { clash, hasOnly, meaningOf, namesDay, namesTime, overlap, repeats } from './meaning';
import { REMIND_ME } from './phrases/earlyAlerts';
import { inTextOrder, textAfter, textBefore } from './source';
import type { Meaning, Phrase, Span } from './types';
import { anyOf, ASKS_TO_SCHEDULE, UNTIL } from './words';

/** Phrases side by side that tell of one moment: "every Friday at 9am". */
export interface Run extends Span {
  phrases: Phrase[];
  means: Meaning;
}

export interface Choice {
  chosen: Phrase[];
  /** Runs that lost to another, or that say what the task is about. */
  left: (Run & { isRival: boolean })[];
}

/** After these a day is what the task is about, not when to do it: "notes from Monday". */
const SUBJECT_WORD = new RegExp(
  `(?:^| )(?:(for|to|about|of|after)|${anyOf('from re since than between dated not or')}|${UNTIL}) (?:(?:an?|the|my|our) )?$|^plan $`,
);
const OPENS_RANGE = new RegExp(`^ (?:to|${UNTIL}) `);
const ALERT_LEAD_IN = new RegExp(
  `(?:^|[ ,(])((?:${REMIND_ME}|(?:(?:and|so|but) )?(?:(?:need to|must) )?(?:leave(?: home| work| the house)?|arrive|set off|(?:be|get) there))(?: for)? )$`,
);

function runsOf(phrases: readonly Phrase[], folded: string): Run[] {
  const runs: Run[] = [];
  phrases.forEach((phrase, index) => {
    const run = runs[runs.length - 1];
    const previous = phrases[index - 1];
    const isSameKind = !phrase.describes && !previous?.describes;
    if (
      run &&
      isSameKind &&
      continues(previous, phrase, folded) &&
      !overlap(run.means, phrase.means) &&
      !clash(run.means, phrase.means)
    ) {
      run.phrases.push(phrase);
      run.means = meaningOf(run.phrases);
      run.end = phrase.end;
    } else {
      runs.push({ start: phrase.start, end: phrase.end, phrases: [phrase], means: phrase.means });
    }
  });
  return runs;
}

const describes = (run: Run): boolean => run.phrases.some((phrase) => phrase.describes);

const isDayAndTime = ({ means }: Run): boolean =>
  !!means.times && (namesDay(means) || repeats(means));

/** "Slides for Monday" is about Monday. With a clock time, or in a request, it is when. */
function isSubject(run: Run, folded: string, asks: boolean): boolean {
  if (hasOwnPreposition(run, folded) || describes(run) || repeats(run.means)) return false;
  const [word, mayBeWhen] = SUBJECT_WORD.exec(textBefore(folded, run)) ?? [];
  if (!word || run.means.alerts || run.means.until) return false;
  // "From 3 August to the 10th"
  if (word.includes('from') && OPENS_RANGE.test(textAfter(folded, run))) return false;
  if (mayBeWhen && run.means.times) return false;
  return !(asks && mayBeWhen && mayBeWhen !== 'after');
}

/** A second time after "remind me", "leave" or "arrive" is an early alert. */
function withAlerts(runs: readonly Run[], folded: string): Run[] {
  const [first] = runs;
  const full = runs.find(isDayAndTime);
  const isTimed = runs.find(({ means }) => means.times);
  return runs.map((run) => {
    const { means } = run;
    if (!hasOnly(means, 'day', 'times', 'parts')) return run;
    const isSecond =
      run !== first &&
      [first, isTimed].some((due) => due && due.start < run.start && clash(due.means, means));
    if (!isSecond && !(full && full !== run && hasOnly(means, 'times'))) return run;
    const [, lead] = ALERT_LEAD_IN.exec(textBefore(folded, run)) ?? [];
    if (!lead) return run;
    // An opening "Leave" is the title's own verb.
    const start = run.start > lead.length ? run.start - lead.length : run.start;
    const alert: Phrase = { start, end: run.end, means: { alerts: [means] }, needs: 'nothing' };
    return { ...alert, phrases: [alert] };
  });
}

function competes(read: Meaning, run: Run): boolean {
  const { means } = run;
  if (clash(read, means)) return true;
  if (!describes(run)) return false;
  return (namesTime(read) && !!means.times) || (namesDay(read) && namesDay(means));
}

/** Picks the phrases that say when the task is. Of rivals, the first is taken. */
export function choose(phrases: readonly Phrase[], folded: string): Choice {
  const runs = withAlerts(runsOf(phrases, folded), folded);
  const asks = ASKS_TO_SCHEDULE.test(folded);
  const hasFull = runs.some(isDayAndTime);
  const rankOf = (run: Run) =>
    describes(run) ? 2 : hasFull && hasOnly(run.means, 'times') ? 1 : 0;

  const choice: Choice = { chosen: [], left: [] };
  let read: Meaning = {};
  for (const run of runs.sort((a, b) => rankOf(a) - rankOf(b) || a.start - b.start)) {
    const isRival = competes(read, run);
    if (isRival || isSubject(run, folded, asks)) choice.left.push({ ...run, isRival });
    else {
      choice.chosen.push(...run.phrases);
      read = { ...read, ...run.means };
    }
  }
  choice.chosen.sort(inTextOrder);
  return choice;
}
