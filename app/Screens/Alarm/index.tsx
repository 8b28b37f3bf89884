import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { laterFor } from '@Components/Notifications/laterFor';
import { attempt, toastFailure } from '@Components/Toasts/toast';
import { Button } from '@Components/ui/Button';
import { Card } from '@Components/ui/Card';
import { Notice } from '@Components/ui/Notice';
import { Screen, useContentPadding } from '@Components/ui/Screen';
import { usePlanner } from '@Hooks/usePlanner';
import { useTheme, useTints } from '@Hooks/useTheme';
import { refKey } from '@Planner/occurrences/states';
import { planner } from '@Stores/planner';
import type { AlarmAction, Alert } from '@Types/alarms';
import { messageOf } from '@Utils/text';

import { AlarmFace } from './Components/AlarmFace';

/** Those that are waiting go first, or each would take the turn and sound for an instant. */
async function silence(alerts: Alert[]): Promise<void> {
  const inOrder = [...alerts].sort((a, b) => (a.turnStartedAt ?? 0) - (b.turnStartedAt ?? 0));
  for (const alert of inOrder) await planner().device.silence(alert);
}

/** The alarms that are ringing, one at a time. */
export function AlarmScreen() {
  const theme = useTheme();
  const padding = useContentPadding('nothing');
  const snoozeMinutes = usePlanner((state) => state.settings.snoozeMinutes);
  const ringing = usePlanner((state) => state.alerts).filter((each) => each.takesScreen);
  const alert = ringing.find((each) => each.turnStartedAt !== null) ?? ringing[0];
  const others = ringing.filter((each) => each !== alert);
  const { fill, onFill } = useTints(alert?.colour);
  // Counted against the most that have rung together, so that an answer gives "2 of 3".
  const [total, setTotal] = useState(ringing.length);
  if (ringing.length > total) setTotal(ringing.length);

  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    // Back leaves each alarm as a notification: it is neither Done nor skip.
    const back = BackHandler.addEventListener('hardwareBackPress', () =>
      attempt(() => silence(planner().store.getState().alerts)),
    );
    return () => back.remove();
  }, []);

  if (!alert) return null;
  const answer = async (action: AlarmAction['action']) => {
    try {
      if (action === 'open') await silence(others);
      await planner().device.answer(alert, action);
    } catch (error) {
      // The screen may stay or go, and a toast shows only once it has gone.
      setFailure(messageOf(error));
      toastFailure(error);
    }
  };
  const later = laterFor(alert);
  const look = { size: 'title', maxScale: 1.2, colours: { fill, onFill } } as const;
  const outlined = [styles.outlined, { borderColor: onFill }];

  return (
    <Screen ground={fill}>
      <StatusBar style={onFill === theme.ink ? 'dark' : 'light'} />
      {/* The key gives the next alarm buttons of its own, which a double tap does not reach. */}
      <View key={refKey(alert)} testID="alarm-screen" style={[styles.content, padding]}>
        <AlarmFace
          alert={alert}
          position={total > 1 ? `${total - others.length} of ${total}` : null}
        />
        {failure !== null && (
          <Card>
            <Notice text={failure} />
          </Card>
        )}
        <Button
          {...look}
          label="Done"
          colours={{ fill: onFill, onFill: onFill === theme.ink ? theme.white : theme.ink }}
          onPress={() => answer('done')}
          style={styles.done}
        />
        <View style={styles.pair}>
          <Button
            {...look}
            label={`Snooze ${snoozeMinutes} min`}
            onPress={() => answer('snooze')}
            style={outlined}
          />
          {later && <Button {...look} label="Later" onPress={later} style={outlined} />}
        </View>
        <Button {...look} label="Open" onPress={() => answer('open')} style={styles.open} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12 },
  done: { minHeight: 66 },
  pair: { flexDirection: 'row', gap: 12 },
  outlined: { flexGrow: 1, flexShrink: 1, minHeight: 66, paddingHorizontal: 8, borderWidth: 2 },
  open: { minHeight: 60 },
});
