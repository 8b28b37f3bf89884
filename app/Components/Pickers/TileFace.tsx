import { StyleSheet, View } from 'react-native';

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
  /** A small word under it, such as "default". */
  hint?: string;
  value: WallTime;
  colour: string;
  /** Only the part of `picked` that `mode` names has meaning. */
  onChange: (picked: WallTime) => void;
}

export const useTileStyle = () => [useCardStyles().line, styles.tile];

export function TileFace({ mode, text, hint, colour }: PickerTileProps) {
  const tints = useTints(colour);
  return (
    <>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} colour={tints.text} />
      <View style={styles.words}>
        <AppText>{text}</AppText>
        {hint !== undefined && (
          <AppText size="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 140,
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  words: { flexShrink: 1 },
});
