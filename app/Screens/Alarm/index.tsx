import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';

import { attempt, toastFailure } from '@Components/Toasts/toast';
import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { Card } from '@Components/ui/Card';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { Screen, useContentPadding } from '@Components/ui/Screen';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme, useTints } from '@Hooks/useTheme';
import { refKey } from '@Planner/occurrences/states';
import { longDayWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import { planner } from '@Stores/planner';
import type { AlarmAction, Alert } from '@Types/alarms';
import { messageOf } from '@Utils/text';

const silence = (alerts: Alert[]) =>
  Promise.all(alerts.map((alert) => planner().device.silence(alert)));

/** The alarms that are ringing, one at a time. */
export function AlarmScreen() {
  const theme = useTheme();
  const formats = useFormats();
  const padding = useContentPadding('nothing');
  const today = usePlanner((state) => state.now.day);
  const snoozeMinutes = usePlanner((state) => state.settings.snoozeMinutes);
  const ringing = usePlanner((state) => state.alerts).filter((each) => each.takesScreen);
  const [alert, ...others] = ringing;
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
      await planner().device.answer(alert, action);
      if (action === 'open') await silence(others);
    } catch (error) {
      // The screen may stay or go, and a toast shows only once it has gone.
      setFailure(messageOf(error));
      toastFailure(error);
    }
  };
  const outlined = { fill, onFill };

  return (
    <Screen ground={fill}>
      <StatusBar style={onFill === theme.ink ? 'dark' : 'light'} />
      <ScrollView
        key={refKey(alert)}
        testID="alarm-screen"
        contentContainerStyle={[styles.content, padding]}
      >
        <View role="alert" style={[layout.centre, styles.face]}>
          {total > 1 && (
            <AppText strong colour={onFill}>
              {total - others.length} of {total}
            </AppText>
          )}
          <View style={[layout.centre, styles.tile, { backgroundColor: onFill }]}>
            <Icon name="alarm" size={42} colour={fill} />
          </View>
          <AppText size="clock" strong centred colour={onFill} maxScale={1}>
            {formats.time(alert.dueAt)}
          </AppText>
          <AppText size="heading" centred colour={onFill}>
            {longDayWords(dayOf(alert.dueAt), today, formats)}
          </AppText>
          <AppText
            role="heading"
            size="figure"
            strong
            centred
            colour={onFill}
            maxScale={1.3}
            numberOfLines={4}
            style={styles.title}
          >
            {alert.title}
          </AppText>
        </View>
        {failure !== null && (
          <Card>
            <Notice text={failure} />
          </Card>
        )}
        <Button
          size="title"
          label="Done"
          colours={{ fill: onFill, onFill: onFill === theme.ink ? theme.white : theme.ink }}
          onPress={() => answer('done')}
          style={styles.button}
        />
        <Button
          size="title"
          label={`Snooze ${snoozeMinutes} min`}
          colours={outlined}
          onPress={() => answer('snooze')}
          style={[styles.button, { borderWidth: 2, borderColor: onFill }]}
        />
        <Button
          size="title"
          label="Open"
          colours={outlined}
          onPress={() => answer('open')}
          style={styles.button}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 14 },
  face: { flexGrow: 1, gap: 4, paddingVertical: 12 },
  tile: { width: 80, height: 80, marginVertical: 16, borderRadius: 24 },
  title: { marginTop: 24, maxWidth: '100%' },
  button: { minHeight: 66, marginHorizontal: 8 },
});
