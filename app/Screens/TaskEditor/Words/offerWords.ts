import { earlyAlertWords } from '@Components/Alerts/alertWords';
import type { Offer, TypedField } from '@Planner/quickEntry';
import { repeatWords } from '@Planner/recurrence';
import type { Formats } from '@Planner/text/formats';
import { nearDayWords } from '@Planner/text/wording';
import { timeOn } from '@Planner/time';
import type { Day } from '@Types/time';
import { capitalised } from '@Utils/text';

/** What an offer would set: "Tomorrow 10:00", or "Every year on 2 Jun". */
export function offerWords(
  { fields, values }: Omit<Offer, 'id'>,
  today: Day,
  formats: Formats,
  nameOf: (colour: string) => string,
): string {
  const { day, time, anyTime, recurrence, earlyAlerts, colour } = values;
  const has = (field: TypedField) => fields.includes(field);
  const startAt = timeOn(day ?? today, time ?? 0);
  const repeats = recurrence !== null && (has('repeat') || has('until'));
  const repeatSaysTimes = repeats && recurrence.times.length > 1;
  const when = [
    repeats && repeatWords({ startAt, recurrence }, formats, today),
    !repeats && has('date') && day !== null && nearDayWords(day, today, formats),
    has('time') && !repeatSaysTimes && (anyTime ? 'any time' : formats.time(startAt)),
  ];
  const parts = [
    when.filter(Boolean).join(' '),
    has('earlyAlerts') && `alert ${earlyAlertWords(earlyAlerts)}`,
    has('colour') && colour !== null && nameOf(colour),
  ];
  return capitalised(parts.filter(Boolean).join(', '));
}
