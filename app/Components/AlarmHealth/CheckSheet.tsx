import { View } from 'react-native';

import { PILL } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { themedStyles } from '@Hooks/useTheme';
import { planner } from '@Stores/planner';

import { attempt } from '../Toasts/toast';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { type Check, NOTIFICATIONS } from './checks';

/** Why a system setting matters, the steps to change it, and the button that leads there. */
export function CheckSheet({ check, onClose }: { check: Check; onClose: () => void }) {
  const styles = useStyles();
  const permission = usePlanner((state) => state.permission);
  const { device, requestPermission, catchUp } = planner();
  const passes = permission !== null && check.passes(permission) !== false;
  const canAsk = check === NOTIFICATIONS && permission?.notifications === 'undetermined';
  const [label, action] = canAsk
    ? ['Allow notifications', requestPermission]
    : device.openSystemSetting
      ? ['Go to system settings', () => device.openSystemSetting?.(check.setting)]
      : ['Check again', catchUp];

  return (
    <Sheet title={check.name} onClose={onClose}>
      <View style={styles.reason}>
        <Icon name={check.icon} size={34} tone={passes ? 'success' : 'warning'} />
        <AppText tone="muted">{passes ? `${check.good}.` : check.reason}</AppText>
      </View>
      {!passes &&
        !canAsk &&
        check.steps.map((step, index) => (
          <View key={step} style={layout.row}>
            <AppText size="small" tone="white" strong centred style={styles.number}>
              {index + 1}
            </AppText>
            <AppText>{step}</AppText>
          </View>
        ))}
      <Button label={label} onPress={() => attempt(action)} />
      <Button label="Close" kind="plain" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  reason: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: 4 },
  number: {
    flexShrink: 0,
    minWidth: 26,
    padding: 4,
    overflow: 'hidden',
    borderRadius: PILL,
    backgroundColor: theme.accent,
  },
}));
