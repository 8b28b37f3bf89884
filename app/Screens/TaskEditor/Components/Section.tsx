import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { layout } from '@Components/ui/layout';
import { useTints } from '@Hooks/useTheme';

interface Props {
  title: string;
  /** A control at the heading's other end. */
  after?: ReactNode;
  children: ReactNode;
}

export function Section({ title, after, children }: Props) {
  return (
    <View>
      <View style={layout.spread}>
        <AppText role="heading" aria-level={2} strong>
          {title}
        </AppText>
        {after}
      </View>
      {children}
    </View>
  );
}

export function TextButton(props: { label: string; colour: string; onPress: () => void }) {
  const tints = useTints(props.colour);
  return (
    <AppPressable onPress={props.onPress}>
      <AppText size="small" strong colour={tints.text}>
        {props.label}
      </AppText>
    </AppPressable>
  );
}
