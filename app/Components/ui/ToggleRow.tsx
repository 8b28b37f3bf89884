import { StyleSheet, View } from 'react-native';

import { PILL } from '@Constants/theme';
import { useTheme, useTints } from '@Hooks/useTheme';

import { Dot } from './Dot';
import type { IconName } from './Icon';
import { LinkRow } from './LinkRow';

interface Props {
  icon?: IconName;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  colour?: string;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function ToggleRow({ value, onChange, colour, ...rest }: Props) {
  const theme = useTheme();
  const { fill } = useTints(colour);
  const track = value
    ? { backgroundColor: fill, borderColor: fill, alignItems: 'flex-end' as const }
    : { borderColor: theme.muted };
  return (
    <LinkRow
      role="switch"
      aria-label={rest.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      after={
        <View style={[styles.track, track]}>
          <Dot colour={value ? theme.white : theme.muted} size={20} />
        </View>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderWidth: 2, borderRadius: PILL },
});
