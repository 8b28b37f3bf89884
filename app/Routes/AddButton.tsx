import { View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { Icon } from '@Components/ui/Icon';
import { PILL } from '@Constants/theme';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { themedStyles } from '@Hooks/useTheme';
import { useView } from '@Stores/view';
import type { TabName } from '@Types/routes';

import { circleSize } from './CurvedBar';

export const ADD_BUTTON_SIZE = 60;

/** The "+" in the bar's notch. On Calendar, the new task starts on the selected day. */
export function AddButton({ tab }: { tab: TabName }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const add = () =>
    navigation.navigate('TaskEditor', {
      day: tab === 'Calendar' ? useView.getState().calendarDay : null,
    });
  return (
    <View style={styles.slot}>
      <AppPressable aria-label="Add task" onPress={add} style={styles.button}>
        <Icon name="add" size={34} tone="white" />
      </AppPressable>
    </View>
  );
}

const useStyles = themedStyles((theme) => {
  const notch = circleSize(ADD_BUTTON_SIZE);
  const size = Math.min(notch, ADD_BUTTON_SIZE);
  return {
    slot: { width: notch + 8, alignItems: 'center' },
    button: {
      width: size,
      height: size,
      marginTop: -size / 2 + 2,
      alignItems: 'center',
      borderRadius: PILL,
      backgroundColor: theme.accent,
      boxShadow: `0 0 16px ${theme.glow}`,
    },
  };
});
