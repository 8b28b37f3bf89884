import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTints } from '@Hooks/useTheme';
import { isAnyTime, type Occurrence } from '@Planner/occurrences';
import { shortDayWords } from '@Planner/text/wording';
import { dayOf, minuteOfDay, nextFullHour, timeOn } from '@Planner/time';
import type { WallTime } from '@Types/time';

import { PickerTile } from '../Pickers/PickerTile';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  occurrence: Occurrence;
  wordsFor: (dueAt: WallTime) => string;
  onMove: (dueAt: WallTime) => void;
}

/** Later's "Pick a time". */
export function LaterTimePicker({ occurrence, wordsFor, onMove }: Props) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const { colour } = occurrence.task;
  const tints = useTints(colour);
  const [value, setValue] = useState(() =>
    nextFullHour(isAnyTime(occurrence) ? now.wall : Math.max(now.wall, occurrence.dueAt)),
  );
  const hasPassed = value <= now.wall;
  return (
    <>
      <View style={styles.tiles}>
        <PickerTile
          mode="date"
          label="New date"
          text={shortDayWords(dayOf(value), now.day, formats)}
          value={value}
          colour={colour}
          onChange={(picked) => setValue(timeOn(dayOf(picked), minuteOfDay(value)))}
        />
        <PickerTile
          mode="time"
          label="New time"
          text={formats.time(value)}
          value={value}
          colour={colour}
          onChange={(picked) => setValue(timeOn(dayOf(value), minuteOfDay(picked)))}
        />
      </View>
      {hasPassed && <Notice text="That time has passed. Choose a later one." />}
      <Button
        label={`Move to ${wordsFor(value)}`}
        colours={tints}
        disabled={hasPassed}
        onPress={() => onMove(value)}
      />
    </>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
