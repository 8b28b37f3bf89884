import type { Ref } from 'react';
import { StyleSheet, type TextInput, View, type ViewProps } from 'react-native';

import { Field } from '@Components/ui/Field';
import { Notice } from '@Components/ui/Notice';
import { TITLE_LIMIT } from '@Constants/limits';

import type { TaskForm } from '../useTaskForm';
import { OfferedWords } from '../Words/OfferedWords';
import { ReadWords } from '../Words/ReadWords';
import { LengthCounter } from './LengthCounter';

interface Props {
  ref: Ref<TextInput>;
  form: TaskForm;
  autoFocus: boolean;
  /** A title that is still to be typed is no error until Save is pressed. */
  showsBlankError: boolean;
  onSubmit: () => void;
  onLayout: ViewProps['onLayout'];
}

export function TitleField({ ref, form, autoFocus, showsBlankError, onSubmit, onLayout }: Props) {
  const { state, typed, offered, draft, preview } = form;
  const problem = draft.title.trim() !== '' || showsBlankError ? preview.problems.title : undefined;
  return (
    <View style={styles.field} onLayout={onLayout}>
      <Field
        ref={ref}
        label="Title"
        placeholder="What, and when?"
        value={state.text}
        onChangeText={form.setText}
        colour={draft.colour}
        invalid={problem !== undefined}
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={onSubmit}
      />
      <LengthCounter text={draft.title} limit={TITLE_LIMIT} />
      {problem !== undefined && <Notice text={problem} />}
      {typed && <ReadWords typed={typed} form={form} />}
      {offered && <OfferedWords offered={offered} form={form} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 2 } });
