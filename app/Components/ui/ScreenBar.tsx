import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH } from '@Constants/theme';
import { useStackNavigation } from '@Hooks/useStackNavigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';

interface Props {
  title: string;
  colour?: string;
  /** Icon buttons for the right end. */
  children?: ReactNode;
}

/** The top of a screen that slides in over the tabs. */
export function ScreenBar({ title, colour, children }: Props) {
  const navigation = useStackNavigation();
  return (
    <View style={layout.tight}>
      <View style={styles.end}>
        <IconButton icon="chevron-back" label="Back" identity="Back" onPress={navigation.goBack} />
      </View>
      <AppText role="heading" size="title" strong centred colour={colour} maxScale={1.4}>
        {title}
      </AppText>
      <View style={[styles.end, styles.right, children ? styles.wide : null]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  end: { flex: 1, minWidth: TOUCH, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
  wide: { minWidth: 2 * TOUCH },
});
