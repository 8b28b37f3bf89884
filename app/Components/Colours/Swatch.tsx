import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colourName } from '@Constants/swatches';
import { PILL } from '@Constants/theme';
import { useTints } from '@Hooks/useTheme';

import { AppPressable } from '../ui/AppPressable';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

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
    <AppPressable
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
    </AppPressable>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: PILL } });
