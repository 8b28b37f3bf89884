import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwatchGrid } from '@Components/Colours/SwatchGrid';
import { AppText } from '@Components/ui/AppText';
import { Field } from '@Components/ui/Field';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { ToggleRow } from '@Components/ui/ToggleRow';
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
        <AppText role="heading" aria-level={2} strong>
          Colour <AppText tone="muted">· {colourName(colour)}</AppText>
        </AppText>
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
        value={notes ?? ''}
        readOnly={locked}
        colour={colour}
        invalid={problem !== undefined}
        onChangeText={(text) => onChange({ notes: text || null })}
        style={styles.notes}
      />
      <LengthCounter text={notes ?? ''} limit={NOTES_LIMIT} />
      {problem !== undefined && <Notice text={problem} />}
    </View>
  );
});

const styles = StyleSheet.create({ notes: { minHeight: 72, textAlignVertical: 'top' } });
