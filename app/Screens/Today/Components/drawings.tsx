import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { layout } from '@Components/ui/layout';
import { SWATCHES } from '@Constants/swatches';
import { useTheme } from '@Hooks/useTheme';
import { tintsOf } from '@Utils/tints';

const CARDS = [
  { colour: SWATCHES[4].colour, transform: 'translate(2 52) rotate(-8)' },
  { colour: SWATCHES[1].colour, transform: 'translate(122 78) rotate(7)' },
];

/** An alarm clock between two blank task cards. */
export function RestingClock() {
  const theme = useTheme();
  return (
    <Svg aria-hidden width={220} height={140} viewBox="0 0 220 140">
      {CARDS.map(({ colour, transform }) => {
        const { card, text } = tintsOf(colour, theme);
        return (
          <G key={colour} transform={transform}>
            <Rect width={96} height={36} rx={11} fill={card} />
            <Circle cx={15} cy={18} r={4.5} fill={text} />
            <Rect x={26} y={15} width={34} height={6} rx={3} fill={text} opacity={0.5} />
            <Rect
              x={72}
              y={11}
              width={14}
              height={14}
              rx={4}
              fill="none"
              stroke={text}
              strokeWidth={2}
            />
          </G>
        );
      })}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M70 34 88 18M150 34 132 18M86 110l-9 14M134 110l9 14"
          stroke={theme.accentText}
          strokeWidth={8}
        />
        <Circle
          cx={110}
          cy={72}
          r={45}
          fill={theme.accent}
          stroke={theme.background}
          strokeWidth={5}
        />
        <Path d="M110 48v25l16 10" stroke={theme.white} strokeWidth={6} />
      </G>
    </Svg>
  );
}

/** A dashed line that ends above the "+". */
export function TrailToAdd() {
  const { muted } = useTheme();
  return (
    <View style={layout.centre}>
      <Svg aria-hidden width={140} height={120} viewBox="0 0 140 120">
        <G fill="none" stroke={muted} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M112 4c18 26 4 52-20 50-20-2-16-26 0-22 22 6-22 40-22 82"
            strokeDasharray="3 8"
          />
          <Path d="m62 107 8 10 9-9" />
        </G>
      </Svg>
    </View>
  );
}
