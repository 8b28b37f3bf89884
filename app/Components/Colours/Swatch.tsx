import { StyleSheet, View, type ViewStyle } from 'react-native';

import { PILL } from '@Constants/theme';
import { useTints } from '@Hooks/useTheme';

import { AppPressable } from '../ui/AppPressable';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { useColourName } from './useColourName';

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
  const nameOf = useColourName();
  return (
    <AppPressable
      aria-label={nameOf(colour)}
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
