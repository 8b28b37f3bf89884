import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ThemeColour } from '@Constants/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface Props extends AppPressableProps {
  icon?: IconName;
  label: string;
  /** Beside the label, or under it when there is no room. */
  value?: ReactNode;
  detail?: string;
  tone?: ThemeColour;
  /** In place of the chevron. */
  after?: ReactNode;
}

/** A rounded row with an icon, a label and a chevron. */
export function LinkRow({ icon, label, value, detail, tone, after, style, ...rest }: Props) {
  return (
    <AppPressable style={[useCardStyles().line, style]} {...rest}>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={layout.fill}>
        <View style={layout.spread}>
          <AppText tone={tone}>{label}</AppText>
          {value}
        </View>
        {detail !== undefined && (
          <AppText size="small" tone={tone ?? 'muted'}>
            {detail}
          </AppText>
        )}
      </View>
      {after ?? <Icon name="chevron-forward" size={20} tone={tone} />}
    </AppPressable>
  );
}
