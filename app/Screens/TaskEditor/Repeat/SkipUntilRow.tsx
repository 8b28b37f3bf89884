import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@Components/Pickers/ChoiceRow';
import { PickerTile } from '@Components/Pickers/PickerTile';
import { attempt } from '@Components/Toasts/toast';
import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { LinkRow } from '@Components/ui/LinkRow';
import { Notice } from '@Components/ui/Notice';
import { showSheet } from '@Components/ui/Questions';
import { Sheet } from '@Components/ui/Sheet';
import { GAP } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTints } from '@Hooks/useTheme';
import { skippingUntil } from '@Planner/editing/skipping';
import { type Occurrence, refOf } from '@Planner/occurrences';
import { breakWords, shortDayWords } from '@Planner/text/wording';
import { dayOf, timeOn } from '@Planner/time';
import { planner } from '@Stores/planner';
import type { Day } from '@Types/time';

import type { Edited } from '../useEdited';

const LENGTHS = [
  ['3 days', 3],
  ['1 week', 7],
  ['2 weeks', 14],
  ['4 weeks', 28],
] as const;

interface SheetProps {
  occurrence: Occurrence;
  /** The last day skipped, if the series is being skipped already. */
  skippedUntil: Day | null;
  onClose: () => void;
  onSkipped: () => void;
}

function SkipUntilSheet({ occurrence, skippedUntil, onClose, onSkipped }: SheetProps) {
  const { colour, skipFrom } = occurrence.task;
  const formats = useFormats();
  const tints = useTints(colour);
  const today = usePlanner((state) => state.now.day);
  const skippedFrom = skippedUntil === null || skipFrom === null ? null : dayOf(skipFrom);
  // With no first day, the break begins at this occurrence, or goes on as it began.
  const [firstDay, setFirstDay] = useState(
    skippedFrom !== null && skippedFrom > today ? skippedFrom : undefined,
  );
  const first = Math.max(firstDay ?? skippedFrom ?? dayOf(occurrence.dueAt), today);
  const [last, setLast] = useState(skippedUntil ?? first + 6);
  const words = (day: Day) => shortDayWords(day, today, formats);

  /** The break keeps its length, as an event does in a calendar. */
  function moveStart(picked: Day) {
    const day = Math.max(picked, today);
    setFirstDay(day);
    setLast(day + Math.max(last - first, 0));
  }

  function skip() {
    const options = { detail: breakWords(first, last, today, formats), firstDay };
    if (!attempt(() => planner().skipUntil(refOf(occurrence), last, options))) return;
    onClose();
    onSkipped();
  }

  return (
    <Sheet title="Skip until…" onClose={onClose}>
      <ChoiceRow
        name="How long"
        colour={colour}
        choices={LENGTHS.map(([label, days]) => ({
          label,
          selected: last === first + days - 1,
          onPress: () => setLast(first + days - 1),
        }))}
      />
      <View style={styles.tiles}>
        <PickerTile
          mode="date"
          label="First day to skip"
          text={words(first)}
          hint="first day"
          value={timeOn(first)}
          colour={colour}
          onChange={(picked) => moveStart(dayOf(picked))}
        />
        <PickerTile
          mode="date"
          label="Last day to skip"
          text={words(last)}
          hint="last day"
          value={timeOn(last)}
          colour={colour}
          onChange={(picked) => setLast(dayOf(picked))}
        />
      </View>
      {last < first ? (
        <Notice text={`Choose ${words(first)} or a later day`} />
      ) : (
        <AppText size="small" tone="muted">
          No rings and no misses from {words(first)} to the end of {words(last)}.
        </AppText>
      )}
      {skippedUntil !== null && first !== Math.max(skippedFrom ?? today, today) && (
        <Notice
          tone="warning"
          text={`This replaces the break that ends on ${words(skippedUntil)}.`}
        />
      )}
      <Button label="Skip these days" colours={tints} disabled={last < first} onPress={skip} />
    </Sheet>
  );
}

/** A break from a repeat, for a holiday or an illness. It takes effect at once, without Save. */
export function SkipUntilRow({ edited, onSkipped }: { edited: Edited; onSkipped: () => void }) {
  const { occurrence, taskIndex } = edited;
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const until = skippingUntil(taskIndex, occurrence.task.seriesId, now);
  const open = () =>
    showSheet((close) => (
      <SkipUntilSheet
        occurrence={occurrence}
        skippedUntil={until}
        onClose={close}
        onSkipped={onSkipped}
      />
    ));
  if (until === null) return <LinkRow icon="pause-outline" label="Skip until…" onPress={open} />;
  return (
    <>
      <LinkRow
        icon="pause"
        tone="warning"
        label={`Skipping ${breakWords(dayOf(occurrence.task.skipFrom ?? now.wall), until, now.day, formats)}`}
        onPress={open}
      />
      <Button
        label="Stop skipping"
        kind="plain"
        onPress={() => attempt(() => planner().stopSkipping(refOf(occurrence)))}
      />
    </>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
