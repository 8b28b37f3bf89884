import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerTile } from '@Components/Pickers/PickerTile';
import { AppText } from '@Components/ui/AppText';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { GAP } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { pickDate, pickTime } from '@Planner/editing/picks';
import { shortDayWords } from '@Planner/text/wording';
import { dayOf, minuteOfDay } from '@Planner/time';
import type { WallTime } from '@Types/time';

import type { OnPick } from '../useTaskForm';

interface Props {
  startAt: WallTime;
  anyTime: boolean;
  isDefaultTime: boolean;
  /** How many times a day it rings. The tile shows one of them. */
  timeCount: number;
  colour: string;
  problem: string | undefined;
  onPick: OnPick;
}

export const WhenTiles = memo(function WhenTiles(props: Props) {
  const { startAt, anyTime, isDefaultTime, timeCount, colour, problem, onPick } = props;
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  const moreTimes = timeCount > 1 ? `and ${timeCount - 1} more` : undefined;
  return (
    <>
      <View style={styles.tiles}>
        <PickerTile
          mode="date"
          label="Date"
          text={shortDayWords(dayOf(startAt), today, formats)}
          value={startAt}
          colour={colour}
          onChange={(picked) => onPick((form) => pickDate(form, dayOf(picked)))}
        />
        {anyTime ? (
          <View style={[layout.row, styles.silent]}>
            <Icon name="notifications-off-outline" tone="muted" />
            <AppText tone="muted">Will not ring</AppText>
          </View>
        ) : (
          <PickerTile
            mode="time"
            label="Time"
            text={formats.time(startAt)}
            hint={isDefaultTime ? 'default' : moreTimes}
            value={startAt}
            colour={colour}
            onChange={(picked) => onPick((form) => pickTime(form, minuteOfDay(picked), 'picker'))}
          />
        )}
      </View>
      {problem !== undefined && <Notice text={problem} />}
    </>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  silent: { flexGrow: 1, flexBasis: 140, justifyContent: 'center' },
});
