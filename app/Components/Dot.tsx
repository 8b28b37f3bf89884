import { View } from 'react-native';

interface Props {
  colour: string;
  size?: number;
  hollow?: boolean;
  dimmed?: boolean;
}

export function Dot({ colour, size = 10, hollow, dimmed }: Props) {
  const paint = hollow ? { borderWidth: 2, borderColor: colour } : { backgroundColor: colour };
  return (
    <View
      testID="dot"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        opacity: dimmed ? 0.4 : 1,
        ...paint,
      }}
    />
  );
}
