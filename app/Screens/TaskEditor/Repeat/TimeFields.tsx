import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerTile } from '@Components/Pickers/PickerTile';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { TIMES_PER_DAY_LIMIT } from '@Constants/limits';
import { useFormats } from '@Hooks/useTheme';
import { sortedTimes } from '@Planner/editing/capture';
import { minuteOfDay, MINUTES_PER_DAY } from '@Planner/time';

import { Section, TextButton } from '../Components/Section';

/** Keeps the gap between the last two, so that "every 2 hours" is one tap for each further time. */
function furtherTime(times: number[]): number {
  const last = times.at(-1) ?? 0;
  const gap = last - (times.at(-2) ?? last - MINUTES_PER_DAY / 2);
  let time = minuteOfDay(last + gap);
  while (times.includes(time)) time = minuteOfDay(time + 60);
  return time;
}

interface Props {
  times: number[];
  colour: string;
  onChange: (times: number[]) => void;
}

export function TimeFields({ times, colour, onChange }: Props) {
  const formats = useFormats();
  // In the order they were added, so that a time does not jump or merge while it is being set.
  const [rows, setRows] = useState(times);
  function change(next: number[]) {
    setRows(next);
    onChange(sortedTimes(next));
  }
  const add = rows.length < TIMES_PER_DAY_LIMIT && (
    <TextButton
      label="Add a time"
      colour={colour}
      onPress={() => change([...rows, furtherTime(rows)])}
    />
  );
  return (
    <Section title="Times of day" after={add}>
      <View style={styles.rows}>
        {rows.map((time, index) => (
          <View key={index} style={layout.tight}>
            <PickerTile
              mode="time"
              label={`Time ${index + 1}`}
              text={formats.time(time)}
              value={time}
              colour={colour}
              onChange={(picked) =>
                change(rows.map((each, at) => (at === index ? minuteOfDay(picked) : each)))
              }
            />
            {rows.length > 1 && (
              <IconButton
                icon="close"
                identity={`remove ${time}`}
                label={`Remove ${formats.time(time)}`}
                onPress={() => change(rows.filter((_, at) => at !== index))}
              />
            )}
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ rows: { gap: 6 } });
