import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, RADIUS } from '@Constants/theme';
import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTints } from '@Hooks/useTheme';
import { laterChoices } from '@Planner/editing/later';
import { isAnyTime, type Occurrence, refOf, titleOf } from '@Planner/occurrences';
import { dueWords, shortDayWords, timeWords } from '@Planner/text/wording';
import { dayOf, minuteOfDay, nextFullHour, timeOn } from '@Planner/time';
import { toWall } from '@Planner/time/zone';
import { planner } from '@Stores/planner';
import type { WallTime } from '@Types/time';
import { capitalised } from '@Utils/text';

import { PickerTile } from '../Pickers/PickerTile';
import { attempt } from '../Toasts/toast';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { showSheet } from '../ui/Questions';
import { Sheet } from '../ui/Sheet';

const MOVE_NAMES = { evening: 'This evening', tomorrow: 'Tomorrow', nextWeek: 'Next week' };

/** Offers to snooze, move or skip the occurrence, with Undo. `onAnswered` follows a saved choice. */
export function openLater(occurrence: Occurrence, onAnswered?: () => void): void {
  const overAlarm = isRinging(planner().store.getState());
  showSheet((close) => (
    <Sheet title="Later" onClose={close} overAlarm={overAlarm}>
      <Choices
        occurrence={occurrence}
        onClose={close}
        onChoose={(command) => {
          close();
          if (attempt(command)) onAnswered?.();
        }}
      />
    </Sheet>
  ));
}

interface ChoicesProps {
  occurrence: Occurrence;
  onChoose: (command: () => unknown) => void;
  onClose: () => void;
}

function Choices({ occurrence, onChoose, onClose }: ChoicesProps) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const [isPicking, setPicking] = useState(false);
  const { colour } = occurrence.task;
  const ref = refOf(occurrence);
  const { snoozes, moves, dismissal } = laterChoices(occurrence, now);
  const wordsFor = (dueAt: WallTime) =>
    dueWords({ ...occurrence, dueAt }, now.day, now.day, formats);
  const move = (dueAt: WallTime) =>
    onChoose(() => planner().move(ref, dueAt, { detail: `to ${wordsFor(dueAt)}` }));

  return (
    <>
      <AppText tone="muted" numberOfLines={2}>
        {titleOf(occurrence)}, {wordsFor(occurrence.dueAt)}
      </AppText>
      {isPicking ? (
        <TimePicker occurrence={occurrence} wordsFor={wordsFor} onMove={move} />
      ) : (
        <View style={styles.tiles}>
          {snoozes.map(({ minutes, until }) => {
            const time = toWall(until, now.zone);
            const detail = `until ${timeWords(time, now.day, now.day, formats)}`;
            return (
              <Tile
                key={minutes}
                label={minutes === 60 ? '1 hour' : `${minutes} min`}
                detail={formats.time(time)}
                colour={colour}
                isNarrow
                onPress={() =>
                  onChoose(() => planner().snooze(ref, minutes, { undoable: true, detail }))
                }
              />
            );
          })}
          {moves.map(({ name, dueAt }) => (
            <Tile
              key={name}
              label={MOVE_NAMES[name]}
              detail={
                name === 'nextWeek'
                  ? shortDayWords(dayOf(dueAt), now.day, formats)
                  : capitalised(dueWords({ ...occurrence, dueAt }, dayOf(dueAt), now.day, formats))
              }
              colour={colour}
              onPress={() => move(dueAt)}
            />
          ))}
          <Tile label="Pick a time" colour={colour} onPress={() => setPicking(true)} />
        </View>
      )}
      <View style={styles.tiles}>
        {!isPicking && (
          <Button
            label={dismissal === 'skip' ? 'Skip' : 'Clear'}
            kind="plain"
            onPress={() => onChoose(() => planner().dismiss(ref))}
            style={styles.half}
          />
        )}
        <Button label="Cancel" kind="plain" onPress={onClose} style={styles.half} />
      </View>
    </>
  );
}

interface TileProps {
  label: string;
  detail?: string;
  colour: string;
  isNarrow?: boolean;
  onPress: () => void;
}

function Tile({ label, detail, colour, isNarrow, onPress }: TileProps) {
  const tints = useTints(colour);
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={[
        styles.tile,
        isNarrow ? styles.quarter : styles.half,
        { backgroundColor: tints.card },
      ]}
    >
      <AppText strong centred maxScale={1.4}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText size="small" centred colour={tints.text} maxScale={1.4}>
          {detail}
        </AppText>
      )}
    </AppPressable>
  );
}

interface TimePickerProps {
  occurrence: Occurrence;
  wordsFor: (dueAt: WallTime) => string;
  onMove: (dueAt: WallTime) => void;
}

function TimePicker({ occurrence, wordsFor, onMove }: TimePickerProps) {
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

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { minHeight: 60, padding: 4, borderRadius: RADIUS },
  quarter: { flexGrow: 1, minWidth: '22%' },
  half: { flexGrow: 1, minWidth: '45%' },
});
