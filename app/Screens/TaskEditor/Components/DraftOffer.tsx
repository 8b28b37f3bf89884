import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { useCardStyles } from '@Components/ui/Card';
import { Chip } from '@Components/ui/Chip';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { useTints } from '@Hooks/useTheme';

interface Props {
  text: string;
  onRestore: () => void;
  onDiscard: () => void;
}

/** A task that was still being typed when the app was closed. */
export function DraftOffer({ text, onRestore, onDiscard }: Props) {
  const { fill, onFill } = useTints();
  return (
    <View style={[useCardStyles().line, styles.offer]}>
      <View style={styles.words}>
        <AppText size="caption" tone="muted">
          Unsaved draft
        </AppText>
        <AppText size="small" numberOfLines={2}>
          {text.trim() || 'No title yet'}
        </AppText>
      </View>
      <View style={layout.tight}>
        <Chip
          label="Restore"
          aria-label="Restore draft"
          resting={{ card: fill, text: onFill }}
          onPress={onRestore}
        />
        <IconButton icon="close" label="Discard draft" onPress={onDiscard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexWrap: 'wrap', gap: 4, paddingRight: 0, paddingVertical: 4 },
  words: { flex: 1, minWidth: 120 },
});
