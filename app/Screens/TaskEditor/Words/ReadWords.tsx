import { StyleSheet, View } from 'react-native';

import { Chip } from '@Components/ui/Chip';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { useTheme, useTints } from '@Hooks/useTheme';
import { isOverruled } from '@Planner/editing/capture';
import type { Doubt, Offer, TypedEntry } from '@Planner/quickEntry';
import { listed, quoted } from '@Utils/text';

import type { TaskForm } from '../useTaskForm';
import { OfferChip } from './OfferChip';

function doubtWords(doubts: Doubt[]): string {
  const named = (...kinds: Doubt['kind'][]) =>
    listed(doubts.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => quoted(text)));
  const unsupported = named('unsupported');
  const unread = named('unread', 'rival');
  const ambiguous = named('ambiguous');
  const question = doubts.some(({ offers }) => offers.length > 0) && 'Did you mean:';
  return [
    unsupported && `Planner cannot keep ${unsupported}.`,
    unread && `Not read: ${unread}.`,
    ambiguous && `${ambiguous} was read as this evening.`,
    question || (unread && 'Check the date and time.'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Under a new task's title: the words that were read, and in amber those that were not. */
export function ReadWords({ typed, form }: { typed: TypedEntry; form: TaskForm }) {
  const { state, update } = form;
  const theme = useTheme();
  const tints = useTints(form.draft.colour);
  const doubts = typed.doubts.filter(({ kind }) => kind !== 'suggestion');
  const suggestions = typed.doubts
    .flatMap(({ kind, offers }) => (kind === 'suggestion' ? offers : []))
    .filter(({ fields }) => !isOverruled(fields, state.overrides));

  // The tap is newer than any pick of the same fields.
  function accept({ id, fields }: Offer) {
    const overrides = { ...state.overrides };
    for (const field of fields) delete overrides[field];
    update({ accepted: [...state.accepted, id], overrides });
  }

  return (
    <>
      {doubts.length > 0 && (
        <View testID="capture-doubt" style={styles.doubt}>
          <Notice tone="warning" text={doubtWords(doubts)} />
          <View style={layout.wrap}>
            {doubts
              .flatMap(({ offers }) => offers)
              .map((offer) => (
                <OfferChip key={offer.id} offer={offer} isDoubtful onPress={() => accept(offer)} />
              ))}
          </View>
        </View>
      )}
      {typed.chips.length + suggestions.length > 0 && (
        <View role="group" aria-label="Read from your words" style={layout.wrap}>
          {typed.chips.map(({ text, fields }, index) => {
            const unused = isOverruled(fields, state.overrides);
            const resting = unused ? { card: theme.card, text: theme.muted } : tints;
            return (
              <Chip
                key={index}
                identity={`typed ${text}`}
                label={unused ? `${text} (not used)` : text}
                aria-label={`Keep “${text}” as words`}
                resting={resting}
                after={<Icon name="close" size={16} colour={resting.text} />}
                onPress={() => update({ keptInTitle: [...state.keptInTitle, text] })}
              />
            );
          })}
          {suggestions.map((offer) => (
            <OfferChip key={offer.id} offer={offer} onPress={() => accept(offer)} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ doubt: { paddingTop: 4 } });
