import { useRef, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { askToDelete } from '@Components/Occurrences/deleting';
import { attempt } from '@Components/Toasts/toast';
import { Button } from '@Components/ui/Button';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { useContentPadding } from '@Components/ui/Screen';
import { ScreenBar } from '@Components/ui/ScreenBar';
import { GAP } from '@Constants/theme';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useTheme, useTints } from '@Hooks/useTheme';
import { isRepeating, timesPerDay } from '@Planner/recurrence';
import type { OccurrenceRef } from '@Types/records';
import type { EditorSubject } from '@Types/routes';

import { saveTask } from '../saveTask';
import type { Edited } from '../useEdited';
import { useIsPastFirstFrame } from '../useIsPastFirstFrame';
import { useLeaving } from '../useLeaving';
import { useStoredDraft } from '../useStoredDraft';
import { useTaskForm } from '../useTaskForm';
import { AnswerBar } from './AnswerBar';
import { DraftOffer } from './DraftOffer';
import { LowerFields } from './LowerFields';
import { ScopeChoice } from './ScopeChoice';
import { Summary } from './Summary';
import { TitleField } from './TitleField';
import { WhenTiles } from './WhenTiles';

const CRAMPED_HEIGHT = 300;

export function Editor({ subject, edited }: { subject: EditorSubject; edited: Edited | null }) {
  const navigation = useStackNavigation();
  const form = useTaskForm(subject, edited);
  const { draft, saved, target, hasChanges } = form;
  const { problems } = form.preview;
  const storedDraft = useStoredDraft(form);
  const leaveAfter = useLeaving(hasChanges, storedDraft.release);
  const theme = useTheme();
  const tints = useTints(draft.colour);
  const padding = useContentPadding('nothing');
  const homeBar = useSafeAreaInsets().bottom;
  const titleInput = useRef<TextInput>(null);
  const scroller = useRef<ScrollView>(null);
  const titleTop = useRef(0);
  const [hasTriedToSave, setTriedToSave] = useState(false);
  const isPastFirstFrame = useIsPastFirstFrame();
  const occurrence = edited?.occurrence;

  function save() {
    if (Object.keys(problems).length === 0) {
      return leaveAfter(() => attempt(() => saveTask(draft, target)));
    }
    setTriedToSave(true);
    if (problems.title) {
      scroller.current?.scrollTo({ y: 0 });
      titleInput.current?.focus();
    } else if (problems.notes) scroller.current?.scrollToEnd();
  }

  /** Above a keyboard, what stands over the title would push the date and time out of view. */
  function makeRoomForWhen(height: number) {
    if (height < CRAMPED_HEIGHT && titleInput.current?.isFocused()) {
      scroller.current?.scrollTo({ y: titleTop.current, animated: false });
    }
  }

  const leaveIfUnchanged = () => !hasChanges && leaveAfter();
  // Saving a new time would open the occurrence again, so that is left to Save, which says so.
  const saveAfterTick = () =>
    hasChanges && draft.startAt === saved?.startAt ? save() : leaveIfUnchanged();

  /** Unsaved edits go with the occurrence to its new time. Those of a whole series stay with it. */
  function followLater(movedRef?: OccurrenceRef) {
    if (!hasChanges) return leaveAfter();
    if (!movedRef || (saved?.recurrence && !form.onlyThis)) return;
    form.pick({ date: undefined, keptDay: undefined, time: undefined, replacedTime: undefined });
    navigation.setParams({ ref: movedRef });
  }

  function duplicate() {
    // The copy's screen would otherwise lay itself out under a keyboard that it never saw open.
    Keyboard.dismiss();
    leaveAfter(undefined, () => navigation.replace('TaskEditor', { copyOf: form.seriesDraft }));
  }

  return (
    // The keyboard covers the home bar, whose room the footer would otherwise keep.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={layout.fill}>
      <ScreenBar title={occurrence ? 'Edit task' : 'New task'} colour={tints.text}>
        {occurrence && (
          <>
            <IconButton icon="copy-outline" label="Duplicate" onPress={duplicate} />
            <IconButton
              icon="trash-outline"
              label="Delete"
              onPress={() => askToDelete(occurrence, () => leaveAfter())}
            />
          </>
        )}
      </ScreenBar>
      <ScrollView
        ref={scroller}
        onLayout={({ nativeEvent }) => makeRoomForWhen(nativeEvent.layout.height)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.gutters, styles.form]}
      >
        {occurrence && (
          <AnswerBar occurrence={occurrence} onTicked={saveAfterTick} onPostponed={followLater} />
        )}
        {occurrence && isRepeating(occurrence.task) && (
          <ScopeChoice scope={form.scope} onChange={form.setScope} colour={draft.colour} />
        )}
        <TitleField
          ref={titleInput}
          form={form}
          autoFocus={!occurrence}
          showsBlankError={hasTriedToSave}
          onSubmit={save}
          onLayout={({ nativeEvent }) => (titleTop.current = nativeEvent.layout.y)}
        />
        {storedDraft.offered && (
          <DraftOffer
            text={storedDraft.offered.text}
            onRestore={storedDraft.restore}
            onDiscard={storedDraft.discard}
          />
        )}
        <WhenTiles
          startAt={draft.startAt}
          anyTime={draft.anyTime}
          isDefaultTime={form.isDefaultTime}
          timeCount={form.onlyThis ? 1 : timesPerDay(draft)}
          colour={draft.colour}
          problem={problems.startAt}
          onPick={form.pick}
        />
        {isPastFirstFrame && (
          <LowerFields form={form} edited={edited} onSkipped={leaveIfUnchanged} />
        )}
      </ScrollView>
      <View style={[styles.footer, padding, { borderColor: theme.card }]}>
        <Summary form={form} occurrence={occurrence} />
        <Button label="Save" colours={tints} onPress={save} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  form: { gap: GAP, paddingTop: 2, paddingBottom: GAP },
  footer: { gap: 6, paddingTop: 6, borderTopWidth: 1 },
});
