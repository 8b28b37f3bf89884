import { useState } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@Components/Pickers/ChoiceRow';
import { PickerTile } from '@Components/Pickers/PickerTile';
import { attempt } from '@Components/Toasts/toast';
import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { layout } from '@Components/ui/layout';
import { LinkRow } from '@Components/ui/LinkRow';
import { Notice } from '@Components/ui/Notice';
import { showSheet } from '@Components/ui/Questions';
import { Sheet } from '@Components/ui/Sheet';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTints } from '@Hooks/useTheme';
import { skippingUntil } from '@Planner/editing/skipping';
import { type Occurrence, refOf } from '@Planner/occurrences';
import { shortDayWords } from '@Planner/text/wording';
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
  const from = Math.min((skippedUntil === null ? null : skipFrom) ?? Infinity, occurrence.dueAt);
  const first = Math.max(dayOf(from), today);
  const [last, setLast] = useState(skippedUntil ?? first + 6);
  const words = (day: Day) => shortDayWords(day, today, formats);

  function skip() {
    const detail = `until ${words(last)}`;
    if (!attempt(() => planner().skipUntil(refOf(occurrence), last, { detail }))) return;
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
      <View style={layout.tight}>
        <PickerTile
          mode="date"
          label="Last day to skip"
          text={words(last)}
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
        label={`Skipping until ${shortDayWords(until, now.day, formats)}`}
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
