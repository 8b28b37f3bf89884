import { View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { layout } from '@Components/ui/layout';
import { pickTyped } from '@Planner/editing/picks';
import type { Offer, TypedEntry } from '@Planner/quickEntry';

import type { TaskForm } from '../useTaskForm';
import { OfferChip } from './OfferChip';

/** Under a saved task's title: what its new words could set. Nothing is applied unasked. */
export function OfferedWords({ offered, form }: { offered: TypedEntry; form: TaskForm }) {
  const fields = offered.chips.flatMap((chip) => chip.fields);
  const readings = [
    ...(fields.length > 0 ? [{ offer: { id: '', fields, values: offered }, words: null }] : []),
    ...offered.doubts.flatMap(({ text, offers }) =>
      offers.map((offer) => ({ offer, words: text })),
    ),
  ];
  if (readings.length === 0) return null;

  /** Words that were read leave the title. Doubtful `words` stay in it, and are not offered again. */
  function apply(offer: Offer, words: string | null) {
    const isOfOneOccurrence = offer.fields.every((field) => field === 'date' || field === 'time');
    if (!isOfOneOccurrence || offer.values.anyTime) form.setScope('future');
    form.pick((shown) => pickTyped(shown, offer.values, offer.fields));
    form.update(
      words === null
        ? { text: offered.title }
        : { keptInTitle: [...form.state.keptInTitle, words] },
    );
  }

  return (
    <View role="group" aria-label="Offered from your words" style={layout.wrap}>
      <AppText size="small" tone="muted">
        Change to
      </AppText>
      {readings.map(({ offer, words }) => (
        <OfferChip key={offer.id} offer={offer} onPress={() => apply(offer, words)} />
      ))}
    </View>
  );
}
