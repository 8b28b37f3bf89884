import fc from 'fast-check';

import { naiveTimes } from '../../support/naiveRules';
import { rules } from '../../support/rules';

const DAY = 1440;
/** Times that the clock changes of the year's zones skip or double. */
const AWKWARD_MINUTES = [60, 90, 105, 120, 135, 150];
const LEADS = [[5], [30], [10, 60], [45, DAY], [15, 2 * DAY, 28 * DAY]];

/** Seeded choices. */
export class Dice {
  rolls = fc.sample(fc.noBias(fc.nat()), 20_000);
  rules = fc.sample(fc.noBias(rules(fc.constant(0))), 300);

  below = (limit) => this.rolls.pop() % limit;
  pick = (items) => items[this.below(items.length)];
  oneIn = (count) => this.below(count) === 0;
  minute = () => (this.oneIn(4) ? this.pick(AWKWARD_MINUTES) : this.below(DAY));

  /** A one-off, or any kind of rule. Most rules that ring often are given an end. */
  schedule(today, lastDay) {
    const startAt = (today + 2 + this.below(40)) * DAY + this.minute();
    if (this.oneIn(3)) return { startAt, recurrence: null };
    const times = [...new Set(Array.from({ length: this.pick([1, 1, 2, 3]) }, this.minute))];
    const rule = { ...this.rules.pop(), times: times.sort((a, b) => a - b) };
    const all = naiveTimes({ startAt, recurrence: rule }, lastDay);
    if (all.length === 0) return { startAt, recurrence: null };
    const count = 5 + this.below(25);
    const ends = [{ count }, { until: Math.floor(all[count] / DAY) }];
    const goesOn = all.length <= 30 || this.oneIn(all.length > 120 ? 12 : 3);
    return { startAt: all[0], recurrence: { ...rule, end: goesOn ? null : this.pick(ends) } };
  }

  /** How a task rings. */
  ringing = () => ({
    fullScreen: this.oneIn(6),
    earlyAlerts: this.oneIn(4) ? this.pick(LEADS) : [],
    ringAgain: this.oneIn(8) ? this.pick([5, 10, 15, 30, 60]) : null,
  });
}
