import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colourName } from '@Constants/swatches';
import { PILL } from '@Constants/theme';
import { useTints } from '@Hooks/useTheme';

import { Icon } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';

interface Props {
  colour: string;
  selected: boolean;
  onPress: (colour: string) => void;
  size?: number;
  disabled?: boolean;
  style?: ViewStyle;
}

export function Swatch({ colour, onPress, size = 36, style, ...rest }: Props) {
  const { fill, onFill } = useTints(colour);
  return (
    <Tap
      aria-label={colourName(colour)}
      onPress={() => onPress(colour)}
      style={[layout.centre, style]}
      {...rest}
    >
      <View
        style={[layout.centre, styles.disc, { width: size, height: size, backgroundColor: fill }]}
      >
        {rest.selected && <Icon name="checkmark" size={20} colour={onFill} />}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: PILL } });
