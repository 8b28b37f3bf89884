import { View } from 'react-native';

import { TOUCH } from '@Constants/theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';

import { Chip } from './Chip';

interface Props<Value> {
  name: string;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  colour?: string;
}

/** One choice of a few, side by side on a track. */
export function Segments<Value extends string | number>(props: Props<Value>) {
  const { name, options, labelOf, value, onChange, colour } = props;
  const styles = useStyles();
  const { card, muted } = useTheme();
  return (
    <View role="group" aria-label={name} style={styles.track}>
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          colour={colour}
          resting={{ card, text: muted }}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 5,
    borderRadius: TOUCH / 2,
    backgroundColor: theme.card,
  },
}));
