import type { ThemeColour } from '@Constants/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface Props extends AppPressableProps {
  icon: IconName;
  label: string;
  tone?: ThemeColour;
}

export function IconButton({ icon, label, tone, ...rest }: Props) {
  return (
    <AppPressable aria-label={label} style={layout.centre} {...rest}>
      <Icon name={icon} size={24} tone={tone} />
    </AppPressable>
  );
}
