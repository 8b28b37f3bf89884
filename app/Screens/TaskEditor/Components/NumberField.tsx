import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@Components/ui/Field';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';

interface Props {
  label: string;
  value: number;
  most: number;
  colour: string;
  onChange: (value: number) => void;
}

/** A whole number from 1 to `most`, typed or stepped. */
export function NumberField({ label, value, most, colour, onChange }: Props) {
  // An emptied field is not yet a number, and shows the last one as its placeholder.
  const [isEmpty, setEmpty] = useState(false);
  function change(wanted: number) {
    setEmpty(false);
    onChange(Math.min(Math.max(wanted, 1), most));
  }
  return (
    <View style={layout.tight}>
      <IconButton icon="remove" label={`${label}: less`} onPress={() => change(value - 1)} />
      <Field
        label={label}
        value={isEmpty ? '' : String(value)}
        placeholder={String(value)}
        inputMode="numeric"
        selectTextOnFocus
        colour={colour}
        onChangeText={(text) => {
          const typed = Number(text.replace(/\D/g, ''));
          return typed === 0 ? setEmpty(true) : change(typed);
        }}
        style={styles.field}
      />
      <IconButton icon="add" label={`${label}: more`} onPress={() => change(value + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    width: 84,
    minHeight: 48,
    paddingHorizontal: 4,
    paddingVertical: 8,
    textAlign: 'center',
  },
});
