import { rateOf, type Tally } from '@Planner/queries/analytics';

export function rateWords(tally: Tally): string {
  const rate = rateOf(tally);
  return rate === null ? '—' : `${rate}%`;
}
