import type { Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Chip } from '@Components/ui/Chip';
import { Field } from '@Components/ui/Field';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { TITLE_LIMIT } from '@Constants/limits';
import { useTheme, useTints } from '@Hooks/useTheme';
import { isOverruled } from '@Planner/editing/capture';

import type { TaskForm } from '../useTaskForm';
import { LengthCounter } from './LengthCounter';

interface Props {
  ref: Ref<TextInput>;
  form: TaskForm;
  autoFocus: boolean;
  /** A title that is still to be typed is no error until Save is pressed. */
  showsBlankError: boolean;
  onSubmit: () => void;
}

export function TitleField({ ref, form, autoFocus, showsBlankError, onSubmit }: Props) {
  const { fields, typed, draft, problems, set } = form;
  const theme = useTheme();
  const tints = useTints(draft.colour);
  const problem = draft.title.trim() !== '' || showsBlankError ? problems.title : undefined;
  return (
    <View style={styles.field}>
      <Field
        ref={ref}
        label="Title"
        placeholder="What, and when?"
        value={fields.title}
        onChangeText={(title) => set({ title })}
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
      {typed?.unsupported && (
        <Notice
          tone="warning"
          text={`Planner cannot repeat “${typed.unsupportedText}”, so nothing was read from the title. It can repeat daily, weekly or monthly.`}
        />
      )}
      {typed !== null && typed.chips.length > 0 && (
        <View role="group" aria-label="Read from your words" style={layout.wrap}>
          {typed.chips.map(({ text, fields: filled }, index) => {
            const unused = isOverruled(filled, fields.overrides);
            const resting = unused ? { card: theme.card, text: theme.muted } : tints;
            return (
              <Chip
                key={index}
                label={unused ? `${text} (not used)` : text}
                aria-label={`Keep “${text}” as words`}
                resting={resting}
                after={<Icon name="close" size={16} colour={resting.text} />}
                onPress={() => set({ keptInTitle: [...fields.keptInTitle, text] })}
              />
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
