import { useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { layout } from '@Components/layout';
import { askToDelete } from '@Components/Occurrences/deleting';
import { useContentPadding } from '@Components/Page';
import { PageBar } from '@Components/PageBar';
import { attempt } from '@Components/Toasts/toast';
import { GAP } from '@Constants/theme';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useTints } from '@Hooks/useTheme';
import { isRepeating } from '@Planner/edits';
import { type Occurrence, refOf } from '@Planner/occurrences';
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
  const { draft, problems, onlyThis, set, setByHand } = form;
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
      <PageBar title={edited ? 'Edit task' : 'New task'} colour={tints.text}>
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
      </PageBar>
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
          onChange={setByHand}
        />
        <RepeatFields
          startAt={draft.startAt}
          repeat={draft.repeat}
          repeatUntil={draft.repeatUntil}
          anchorDay={draft.anchorDay}
          colour={draft.colour}
          locked={onlyThis}
          problem={problems.repeatUntil}
          onChange={setByHand}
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
        <Summary draft={onlyThis ? { ...draft, repeat: 'none' } : draft} edited={edited} />
        <Button label="Save" colours={tints} onPress={save} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingTop: 4, paddingBottom: GAP },
  footer: { gap: GAP, paddingTop: GAP },
});
