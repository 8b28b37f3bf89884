import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@Components/Field';
import { layout } from '@Components/layout';
import { Notice } from '@Components/Notice';
import { SwatchGrid } from '@Components/SwatchGrid';
import { ToggleRow } from '@Components/ToggleRow';
import { Words } from '@Components/Words';
import { NOTES_LIMIT } from '@Constants/limits';
import { colourName } from '@Constants/swatches';

import type { FormFields } from '../useTaskForm';
import { LengthCounter } from './LengthCounter';

interface Props extends Pick<FormFields, 'colour' | 'fullScreen' | 'notes'> {
  locked: boolean;
  problem: string | undefined;
  onChange: (fields: Partial<FormFields>) => void;
}

export const DetailFields = memo(function DetailFields(props: Props) {
  const { colour, fullScreen, notes, locked, problem, onChange } = props;
  return (
    <View style={layout.stack}>
      <View>
        <Words role="heading" aria-level={2} strong>
          Colour <Words tone="muted">· {colourName(colour)}</Words>
        </Words>
        <SwatchGrid
          value={colour}
          disabled={locked}
          onChange={(chosen) => onChange({ colour: chosen })}
        />
      </View>
      <ToggleRow
        label="Full-screen alert"
        value={fullScreen}
        colour={colour}
        disabled={locked}
        onChange={(value) => onChange({ fullScreen: value })}
      />
      <Field
        label="Notes"
        placeholder="Notes"
        multiline
        value={notes}
        readOnly={locked}
        colour={colour}
        invalid={problem !== undefined}
        onChangeText={(text) => onChange({ notes: text })}
        style={styles.notes}
      />
      <LengthCounter text={notes} limit={NOTES_LIMIT} />
      {problem !== undefined && <Notice text={problem} />}
    </View>
  );
});

const styles = StyleSheet.create({ notes: { minHeight: 72, textAlignVertical: 'top' } });
