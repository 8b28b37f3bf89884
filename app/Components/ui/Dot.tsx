import { memo } from 'react';
import { View } from 'react-native';

import { styleCache } from './styleCache';

interface Props {
  colour: string;
  size?: number;
  hollow?: boolean;
  dimmed?: boolean;
}

const styleFor = styleCache((colour: string, size: number, hollow?: boolean, dimmed?: boolean) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  opacity: dimmed ? 0.4 : 1,
  ...(hollow ? { borderWidth: 2, borderColor: colour } : { backgroundColor: colour }),
}));

export const Dot = memo(function Dot({ colour, size = 10, hollow, dimmed }: Props) {
  return <View testID="dot" style={styleFor(colour, size, hollow, dimmed)} />;
});
