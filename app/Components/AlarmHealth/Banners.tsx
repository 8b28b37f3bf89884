import { useState } from 'react';
import { View } from 'react-native';

import { usePlanner } from '@Hooks/usePlanner';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { themedStyles } from '@Hooks/useTheme';
import { counted } from '@Utils/text';

import { LinkRow } from '../ui/LinkRow';
import { type Check, CHECKS, NOTIFICATIONS, resultOf } from './checks';
import { CheckSheet } from './CheckSheet';

/** Shown only while something stands between a task and its alarm. */
export function Banners() {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const permission = usePlanner((state) => state.permission);
  const hasTasks = usePlanner((state) => state.taskIndex.size > 0);
  const armingFails = usePlanner((state) => state.armingFails);
  const unreadableCount = usePlanner((state) => state.unreadableCount);
  const [explained, explain] = useState<Check | null>(null);

  // Before the first save nobody has been asked, so nothing is wrong yet.
  const areOff =
    permission?.canRing === false && (hasTasks || permission.notifications !== 'undetermined');
  const failing = CHECKS.filter(
    (check) => check.isUrgent && permission && resultOf(check, permission)?.state === 'fails',
  );
  const troubles = [
    armingFails && 'Alarms could not be armed',
    unreadableCount > 0 && `${counted(unreadableCount, 'record')} could not be read`,
  ].filter((trouble) => trouble !== false);

  return (
    <View>
      {areOff && (
        <LinkRow
          icon="notifications-off"
          label={NOTIFICATIONS.bad}
          detail="Allow notifications in settings"
          tone="white"
          style={styles.red}
          onPress={() => explain(NOTIFICATIONS)}
        />
      )}
      {failing.map((check) => (
        <LinkRow
          key={check.name}
          icon={check.icon}
          label={check.bad}
          detail="Change this in system settings"
          tone="warning"
          style={styles.amber}
          onPress={() => explain(check)}
        />
      ))}
      {troubles.map((trouble) => (
        <LinkRow
          key={trouble}
          icon="warning-outline"
          label={trouble}
          tone="warning"
          style={styles.amber}
          onPress={() => navigation.navigate('AdvancedSettings')}
        />
      ))}
      {explained && <CheckSheet check={explained} onClose={() => explain(null)} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  red: { marginBottom: 10, backgroundColor: theme.alertFill },
  amber: { marginBottom: 10, backgroundColor: theme.warningCard },
}));
