import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SWATCHES } from '@Constants/swatches';

import { Swatch } from './Swatch';

interface Props {
  value: string;
  onChange: (colour: string) => void;
  disabled?: boolean;
}

export const SwatchGrid = memo(function SwatchGrid({ value, onChange, disabled }: Props) {
  return (
    <View role="group" aria-label="Colour" style={styles.grid}>
      {SWATCHES.map(({ colour }) => (
        <Swatch
          key={colour}
          colour={colour}
          selected={colour === value}
          onPress={onChange}
          disabled={disabled}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
