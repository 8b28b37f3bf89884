import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, RADIUS } from '@Constants/theme';
import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTints } from '@Hooks/useTheme';
import { isTaken, laterChoices } from '@Planner/editing/later';
import { type Occurrence, refOf, titleOf } from '@Planner/occurrences';
import { dueWords, shortDayWords, timeWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import { toWall } from '@Planner/time/zone';
import { planner } from '@Stores/planner';
import type { OccurrenceRef } from '@Types/records';
import type { WallTime } from '@Types/time';
import { capitalised, listed, messageOf } from '@Utils/text';

import { toastFailure } from '../Toasts/toast';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { showSheet } from '../ui/Questions';
import { Sheet } from '../ui/Sheet';
import { LaterTimePicker } from './LaterTimePicker';

const DETAIL_HEIGHT = 28;
const MOVE_NAMES = { evening: 'This evening', tomorrow: 'Tomorrow', nextWeek: 'Next week' };

/** Follows a saved choice. After a move, it is given the occurrence that has the new time. */
export type OnAnswered = (movedRef?: OccurrenceRef) => void;

/** Offers to snooze, move or skip the occurrence, with Undo. */
export function openLater(occurrence: Occurrence, onAnswered?: OnAnswered): void {
  const overAlarm = isRinging(planner().store.getState());
  showSheet((close) => (
    <Sheet title="Later" onClose={close} overAlarm={overAlarm}>
      <Choices occurrence={occurrence} onAnswered={onAnswered} onClose={close} />
    </Sheet>
  ));
}

interface ChoicesProps {
  occurrence: Occurrence;
  onAnswered?: OnAnswered;
  onClose: () => void;
}

function Choices({ occurrence, onAnswered, onClose }: ChoicesProps) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const [isPicking, setPicking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const { colour } = occurrence.task;
  const ref = refOf(occurrence);
  const { snoozes, moves, dismissal } = laterChoices(occurrence, now);
  const taskIndex = usePlanner((state) => state.taskIndex);
  const doubled = moves
    .filter(({ dueAt }) => isTaken(taskIndex, occurrence, dueAt))
    .map(({ name }) => MOVE_NAMES[name].toLowerCase());
  const wordsFor = (dueAt: WallTime) =>
    dueWords({ ...occurrence, dueAt }, now.day, now.day, formats);
  const choose = (command: () => { armed: Promise<unknown>; movedRef?: OccurrenceRef }) => {
    let movedRef;
    try {
      const result = command();
      result.armed.catch(toastFailure);
      movedRef = result.movedRef;
    } catch (error) {
      // Shown here, since the Alarm screen hides toasts.
      return setFailure(messageOf(error));
    }
    onClose();
    onAnswered?.(movedRef);
  };
  const move = (dueAt: WallTime) =>
    choose(() => planner().move(ref, dueAt, { detail: `to ${wordsFor(dueAt)}` }));

  return (
    <>
      <AppText tone="muted" numberOfLines={2}>
        {titleOf(occurrence)}, {wordsFor(occurrence.dueAt)}
      </AppText>
      {failure !== null && <Notice text={failure} />}
      {isPicking ? (
        <LaterTimePicker occurrence={occurrence} wordsFor={wordsFor} onMove={move} />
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
                  choose(() => ({
                    armed: planner().snooze(ref, minutes, { undoable: true, detail }),
                  }))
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
      {!isPicking && doubled.length > 0 && (
        <AppText size="small" tone="muted">
          It already repeats {listed(doubled)}, so a move there makes two.
        </AppText>
      )}
      <View style={styles.tiles}>
        {!isPicking && (
          <Button
            label={dismissal === 'skip' ? 'Skip' : 'Clear'}
            kind="plain"
            maxScale={1.4}
            onPress={() => choose(() => ({ armed: planner().dismiss(ref) }))}
            style={styles.half}
          />
        )}
        <Button label="Cancel" kind="plain" maxScale={1.4} onPress={onClose} style={styles.half} />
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

/** The detail lies over the button, so that it is no part of the button's name. */
function Tile({ label, detail, colour, isNarrow, onPress }: TileProps) {
  const tints = useTints(colour);
  return (
    <View
      style={[
        styles.tile,
        isNarrow ? styles.quarter : styles.half,
        { backgroundColor: tints.card },
      ]}
    >
      <AppPressable
        accessibilityHint={detail}
        onPress={onPress}
        style={[styles.choice, detail !== undefined && styles.underDetail]}
      >
        <AppText strong centred maxScale={1.4}>
          {label}
        </AppText>
      </AppPressable>
      {detail !== undefined && (
        <AppText size="small" centred colour={tints.text} maxScale={1.2} style={styles.detail}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { minHeight: 60, borderRadius: RADIUS },
  choice: { flexGrow: 1, padding: 4 },
  underDetail: { paddingTop: GAP, paddingBottom: DETAIL_HEIGHT, marginBottom: -DETAIL_HEIGHT },
  detail: { minHeight: DETAIL_HEIGHT, paddingHorizontal: 4, pointerEvents: 'none' },
  quarter: { flexGrow: 1, minWidth: '22%' },
  half: { flexGrow: 1, flexBasis: '45%' },
});
