import { View } from 'react-native';

import { ChoiceRow } from '@Components/Pickers/ChoiceRow';
import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { Card } from '@Components/ui/Card';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { Sheet } from '@Components/ui/Sheet';
import { INTERVAL_LIMIT } from '@Constants/limits';
import { useTints } from '@Hooks/useTheme';
import { pickRule } from '@Planner/editing/picks';
import { nthTime, simpleSchedule } from '@Planner/recurrence';
import { dayOf } from '@Planner/time';
import { FREQUENCIES, type Frequency, type Recurrence } from '@Types/recurrence';
import { capitalised } from '@Utils/text';

import { NumberField } from '../Components/NumberField';
import { DayFields } from './DayFields';
import { EndFields } from './EndFields';
import type { RepeatProps } from './RepeatFields';
import { RuleSentence } from './RuleSentence';
import { TimeFields } from './TimeFields';

const UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };

/** Every rule that the chips cannot make. Each change goes straight to the form. */
export function CustomSheet(props: RepeatProps & { onClose: () => void }) {
  const { startAt, recurrence, anyTime, colour, problem, onPick, onClose } = props;
  const tints = useTints(colour);
  const simple = (frequency: Frequency) =>
    simpleSchedule(startAt, frequency).recurrence as Recurrence;
  // A task with no repeat is shown as daily, and stays as it was if the sheet is only dismissed.
  const rule = recurrence ?? simple('daily');
  const schedule = { startAt, recurrence: rule };
  const nextTimes = recurrence ? props.nextTimes : [0, 1, 2].map((nth) => nthTime(schedule, nth));
  const { interval, times } = rule;
  const change = (next: Recurrence) => onPick((form) => pickRule(form, next));

  const units = FREQUENCIES.map((frequency) => ({
    label: capitalised(`${UNITS[frequency]}s`),
    selected: frequency === rule.frequency,
    onPress: () =>
      change(frequency === rule.frequency ? rule : { ...simple(frequency), interval, times }),
  }));

  return (
    <Sheet tall title="Custom repeat" onClose={onClose}>
      <View>
        <ChoiceRow name="Unit" colour={colour} choices={units} />
        <View style={layout.wrap}>
          <AppText>Every</AppText>
          <NumberField
            label="Interval"
            value={interval}
            most={INTERVAL_LIMIT}
            colour={colour}
            onChange={(value) => change({ ...rule, interval: value })}
          />
          <AppText>{UNITS[rule.frequency] + (interval === 1 ? '' : 's')}</AppText>
        </View>
      </View>
      <DayFields
        value={rule}
        start={dayOf(startAt)}
        colour={colour}
        onChange={(pattern) => change({ ...rule, ...pattern })}
      />
      {!anyTime && (
        <TimeFields
          times={times}
          colour={colour}
          onChange={(next) => change({ ...rule, times: next })}
        />
      )}
      <EndFields
        rule={rule}
        start={dayOf(startAt)}
        colour={colour}
        onChange={(until) => onPick(recurrence ? { until } : { until, repeat: 'daily' })}
      />
      {/* Last, as its height changes with each tap and would move the controls under it. */}
      <Card>
        <RuleSentence schedule={schedule} nextTimes={nextTimes} />
      </Card>
      {problem !== undefined && <Notice text={problem} />}
      <Button
        label="OK"
        colours={tints}
        onPress={() => {
          if (!recurrence) onPick({ repeat: 'daily' });
          onClose();
        }}
      />
    </Sheet>
  );
}
