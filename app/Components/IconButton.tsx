import type { ThemeColour } from '@Constants/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tap, type TapProps } from './Tap';

interface Props extends TapProps {
  icon: IconName;
  label: string;
  tone?: ThemeColour;
}

export function IconButton({ icon, label, tone, ...rest }: Props) {
  return (
    <Tap aria-label={label} style={layout.centre} {...rest}>
      <Icon name={icon} size={24} tone={tone} />
    </Tap>
  );
}
