import { View } from 'react-native';

import { GAP } from '@Constants/theme';
import { themedStyles, useTints } from '@Hooks/useTheme';
import { refOf, titleOf } from '@Planner/occurrences';
import { planner } from '@Stores/planner';

import { attempt } from '../Toasts/toast';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import type { Earlier, Row } from './listItems';
import { ROW_INSET } from './rowStyles';

/** Takes a missed row off Today. The miss still counts. */
export function ClearButton({ row }: { row: Row }) {
  return (
    <AppPressable
      accessibilityHint={titleOf(row)}
      onPress={() => attempt(() => planner().dismiss(refOf(row)))}
      style={layout.centre}
    >
      <AppText size="small" strong colour={useTints(row.task.colour).text} maxScale={1.2}>
        Clear
      </AppText>
    </AppPressable>
  );
}

/** "+6 earlier", which lists those days, and a separate button that clears them. */
export function EarlierBar({ row, count, isOpen, onToggle }: Earlier & { row: Row }) {
  const styles = useStyles();
  const tints = useTints(row.task.colour);
  const clear = count === 1 ? 'Clear it' : 'Clear them';
  return (
    <View style={[layout.spread, styles.bar]}>
      <AppPressable
        aria-label={`+${count} earlier: ${titleOf(row)}`}
        aria-expanded={isOpen}
        onPress={() => onToggle(row.task.seriesId)}
        style={styles.toggle}
      >
        <AppText size="small">+{count} earlier</AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
      </AppPressable>
      <AppPressable
        aria-label={`${clear}: ${titleOf(row)}`}
        onPress={() => attempt(() => planner().clearEarlier(refOf(row)))}
      >
        <AppText size="small" strong colour={tints.text}>
          {clear}
        </AppText>
      </AppPressable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    width: '100%',
    paddingLeft: ROW_INSET,
    paddingRight: 15,
    borderTopWidth: 1,
    borderColor: theme.background,
  },
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: GAP / 2,
  },
}));
