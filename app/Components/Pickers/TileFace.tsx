import { StyleSheet } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { useCardStyles } from '@Components/ui/Card';
import { Icon } from '@Components/ui/Icon';
import { useTints } from '@Hooks/useTheme';
import type { WallTime } from '@Types/time';

export interface PickerTileProps {
  mode: 'date' | 'time';
  label: string;
  /** The value as the tile shows it. */
  text: string;
  value: WallTime;
  colour: string;
  /** Only the part of `picked` that `mode` names has meaning. */
  onChange: (picked: WallTime) => void;
}

export const useTileStyle = () => [useCardStyles().line, styles.tile];

export function TileFace({
  mode,
  text,
  colour,
}: Pick<PickerTileProps, 'mode' | 'text' | 'colour'>) {
  const tints = useTints(colour);
  return (
    <>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} colour={tints.text} />
      <AppText>{text}</AppText>
    </>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexShrink: 1, minWidth: 140, gap: 10 } });
