import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@Components/Pickers/ChoiceRow';
import { Chip } from '@Components/ui/Chip';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { pickRule } from '@Planner/editing/picks';
import { endDayOf, repeatOf } from '@Planner/recurrence';
import { dayOf } from '@Planner/time';
import { FREQUENCIES, type Recurrence, type Schedule } from '@Types/recurrence';
import type { WallTime } from '@Types/time';
import { capitalised } from '@Utils/text';

import { Section, TextButton } from '../Components/Section';
import { useSheet } from '../useSheet';
import type { OnPick } from '../useTaskForm';
import { CustomSheet } from './CustomSheet';
import { EndDateTile, usualLastDay } from './EndFields';
import { RuleSentence } from './RuleSentence';
import { toggled, WeekdayBoxes } from './WeekdayBoxes';

const REPEATS = ['none', ...FREQUENCIES] as const;

export interface RepeatProps extends Schedule {
  anyTime: boolean;
  nextTimes: WallTime[];
  colour: string;
  problem: string | undefined;
  onPick: OnPick;
}

/** No chip by itself would make this rule. */
const isCustom = (rule: Recurrence) =>
  rule.interval > 1 ||
  rule.times.length > 1 ||
  (rule.frequency === 'monthly' && rule.on.kind !== 'date');

export const RepeatFields = memo(function RepeatFields(props: RepeatProps) {
  const { recurrence: rule, nextTimes, colour, onPick } = props;
  const sheet = useSheet<'custom'>();
  const lit = rule && isCustom(rule) ? null : repeatOf(props);
  const lastDay = endDayOf(props);
  const choices = REPEATS.map((repeat) => ({
    label: capitalised(repeat),
    selected: repeat === lit,
    onPress: () => repeat !== lit && onPick({ repeat, replacedTime: undefined }),
  }));

  return (
    <Section
      title="Repeat"
      after={
        <Chip
          label="Custom"
          colour={colour}
          selected={lit === null}
          onPress={() => sheet.open('custom')}
        />
      }
    >
      <ChoiceRow name="Repeat" colour={colour} choices={choices} />
      {rule?.frequency === 'weekly' && (
        <WeekdayBoxes
          weekdays={rule.weekdays}
          colour={colour}
          onPress={(day) =>
            onPick((form) => pickRule(form, { ...rule, weekdays: toggled(rule.weekdays, day) }))
          }
        />
      )}
      {rule && (
        <View style={styles.rule}>
          <RuleSentence schedule={props} nextTimes={nextTimes} />
          {rule.end === null && (
            <TextButton
              label="Add end date"
              colour={colour}
              onPress={() => onPick({ until: { until: usualLastDay(rule, dayOf(props.startAt)) } })}
            />
          )}
          {lastDay !== null && (
            <View style={[layout.tight, styles.rule]}>
              <EndDateTile
                label="End date"
                day={lastDay}
                colour={colour}
                onChange={(until) => onPick({ until })}
              />
              <IconButton
                icon="close"
                label="Repeat without end"
                onPress={() => onPick({ until: null })}
              />
            </View>
          )}
        </View>
      )}
      {sheet.name && <CustomSheet {...props} onClose={sheet.close} />}
    </Section>
  );
}, isEqual);

const styles = StyleSheet.create({ rule: { marginTop: 6 } });
