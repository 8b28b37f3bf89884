import { useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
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
import { useTints } from '@Hooks/useTheme';
import { type Occurrence, refOf } from '@Planner/occurrences';
import { isRepeating } from '@Planner/recurrence';
import type { EditorSubject } from '@Types/routes';

import { saveTask } from '../saveTask';
import { useLeaving } from '../useLeaving';
import { useTaskForm } from '../useTaskForm';
import { AnswerBar } from './AnswerBar';
import { DetailFields } from './DetailFields';
import { RepeatFields } from './RepeatFields';
import { ScopeChoice } from './ScopeChoice';
import { Summary } from './Summary';
import { TitleField } from './TitleField';
import { WhenFields } from './WhenFields';

export function Editor({ subject, edited }: { subject: EditorSubject; edited?: Occurrence }) {
  const navigation = useStackNavigation();
  const form = useTaskForm(subject, edited);
  const { draft, problems, onlyThis, set, setOverrides } = form;
  const leaveAfter = useLeaving(form.hasChanges);
  const tints = useTints(draft.colour);
  const padding = useContentPadding('nothing');
  const homeBar = useSafeAreaInsets().bottom;
  const titleInput = useRef<TextInput>(null);
  const scroller = useRef<ScrollView>(null);
  const [hasTriedToSave, setTriedToSave] = useState(false);

  function save() {
    if (Object.keys(problems).length === 0) {
      const target = edited ? { ref: refOf(edited), scope: form.scope } : null;
      return leaveAfter(() => attempt(() => saveTask(draft, target)));
    }
    setTriedToSave(true);
    if (problems.title) {
      scroller.current?.scrollTo({ y: 0 });
      titleInput.current?.focus();
    } else if (problems.notes) scroller.current?.scrollToEnd();
  }

  const duplicate = () =>
    leaveAfter(
      () => true,
      () => navigation.replace('TaskEditor', { copyOf: draft }),
    );

  return (
    // The keyboard covers the home bar, whose room the footer would otherwise keep.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={layout.fill}>
      <ScreenBar title={edited ? 'Edit task' : 'New task'} colour={tints.text}>
        {edited && (
          <>
            <IconButton icon="copy-outline" label="Duplicate" onPress={duplicate} />
            <IconButton
              icon="trash-outline"
              label="Delete"
              onPress={() => askToDelete(edited, () => leaveAfter(() => true))}
            />
          </>
        )}
      </ScreenBar>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.gutters, styles.form]}
      >
        {edited && (
          <AnswerBar
            edited={edited}
            onAnswered={() => !form.hasChanges && leaveAfter(() => true)}
          />
        )}
        {edited && isRepeating(edited.task) && (
          <ScopeChoice scope={form.scope} onChange={form.setScope} colour={draft.colour} />
        )}
        <TitleField
          ref={titleInput}
          form={form}
          autoFocus={!edited}
          showsBlankError={hasTriedToSave}
          onSubmit={save}
        />
        <WhenFields
          startAt={draft.startAt}
          colour={draft.colour}
          problem={problems.startAt}
          onChange={setOverrides}
        />
        <RepeatFields
          startAt={draft.startAt}
          recurrence={draft.recurrence}
          colour={draft.colour}
          locked={onlyThis}
          problem={problems.repeatUntil}
          onChange={setOverrides}
        />
        <DetailFields
          colour={draft.colour}
          fullScreen={draft.fullScreen}
          notes={form.fields.notes}
          locked={onlyThis}
          problem={problems.notes}
          onChange={set}
        />
      </ScrollView>
      <View style={[styles.footer, padding]}>
        <Summary draft={onlyThis ? { ...draft, recurrence: null } : draft} edited={edited} />
        <Button label="Save" colours={tints} onPress={save} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingTop: 4, paddingBottom: GAP },
  footer: { gap: GAP, paddingTop: GAP },
});
