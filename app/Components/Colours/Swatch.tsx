import { StyleSheet, View } from 'react-native';

import { PILL } from '@Constants/theme';
import { useTints } from '@Hooks/useTheme';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { useColourName } from './useColourName';

interface Props {
  colour: string;
  selected: boolean;
  onPress: (colour: string) => void;
  disabled?: boolean;
}

/** A colour and its name, a fifth of a row wide. */
export function Swatch({ colour, onPress, ...rest }: Props) {
  const { fill, onFill } = useTints(colour);
  const name = useColourName()(colour);
  return (
    <AppPressable aria-label={name} onPress={() => onPress(colour)} style={styles.cell} {...rest}>
      <View style={[layout.centre, styles.disc, { backgroundColor: fill }]}>
        {rest.selected && <Icon name="checkmark" size={20} colour={onFill} />}
      </View>
      <AppText
        size="caption"
        tone={rest.selected ? 'text' : 'muted'}
        centred
        maxScale={1.2}
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '20%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: 4,
  },
  disc: { width: 36, height: 36, borderRadius: PILL },
  name: { maxWidth: '100%' },
});
