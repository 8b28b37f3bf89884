import { useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { VISIBLE_ALERT_LIMIT } from '@Constants/limits';
import { LONG_SNOOZE_MINUTES } from '@Constants/ringing';
import { GAP, GUTTER, RADIUS } from '@Constants/theme';
import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { themedStyles, useFormats, useTheme, useTints } from '@Hooks/useTheme';
import { refKey } from '@Planner/occurrences/states';
import { alertTitle } from '@Planner/reminders/alertTitle';
import { timeWords } from '@Planner/text/wording';
import { planner } from '@Stores/planner';
import type { AlarmAction, Alert } from '@Types/alarms';
import { capitalised, counted } from '@Utils/text';

import { attempt } from '../Toasts/toast';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { noteInterruption } from '../ui/strayTaps';
import { laterFor } from './laterFor';

function NotificationCard({ alert }: { alert: Alert }) {
  const styles = useStyles();
  const theme = useTheme();
  const formats = useFormats();
  const tints = useTints(alert.colour);
  const today = usePlanner((state) => state.now.day);
  const title = usePlanner(({ now }) => alertTitle(alert, formats, now));
  const snoozeMinutes = usePlanner((state) => state.settings.snoozeMinutes);
  const { device } = planner();
  const answer = (action: AlarmAction['action'], minutes?: number) =>
    attempt(() => device.answer(alert, action, minutes));
  const isEarly = alert.kind === 'early';
  const later = laterFor(alert);
  const colours = { fill: theme.background, onFill: theme.text };
  const plain = { size: 'small', colours, style: styles.button } as const;
  return (
    <View
      testID="notification-card"
      role="alert"
      style={[styles.card, { backgroundColor: tints.card, borderColor: tints.text }]}
    >
      <View style={layout.tight}>
        <AppPressable onPress={() => answer('open')} style={[layout.row, layout.fill]}>
          <Icon name="notifications" colour={tints.text} />
          <AppText strong numberOfLines={2} style={layout.fill}>
            {title}
          </AppText>
          {!isEarly && (
            <AppText size="small" colour={tints.text}>
              {capitalised(timeWords(alert.dueAt, today, today, formats))}
            </AppText>
          )}
        </AppPressable>
        <IconButton
          icon="close"
          label="Dismiss"
          onPress={() => attempt(() => device.dismiss(alert))}
        />
      </View>
      {alert.notes !== null && (
        <AppText size="small" numberOfLines={2} style={styles.notes}>
          {alert.notes}
        </AppText>
      )}
      <View style={styles.buttons}>
        {!isEarly && (
          <>
            <Button
              {...plain}
              label={`Snooze ${snoozeMinutes} min`}
              onPress={() => answer('snooze')}
            />
            <Button
              {...plain}
              label="1 hour"
              onPress={() => answer('snooze', LONG_SNOOZE_MINUTES)}
            />
            {later && <Button {...plain} label="Later" onPress={later} />}
          </>
        )}
        <Button {...plain} label="Done" colours={tints} onPress={() => answer('done')} />
      </View>
    </View>
  );
}

const ringKey = (alert: Alert) =>
  [refKey(alert), alert.leadMinutes, alert.snoozedUntil, alert.againCount].join();

/** A new card pushes the whole page down. One that Undo brings back was asked for. */
function useInterruptions(alerts: readonly Alert[]): void {
  const seen = useRef(new Set<string>());
  useLayoutEffect(() => {
    const keys = alerts.map(ringKey);
    if (keys.some((key) => !seen.current.has(key))) noteInterruption();
    for (const key of keys) seen.current.add(key);
  }, [alerts]);
}

/** The browser's stand-in for a phone's notification shade, newest first. */
export function NotificationCards() {
  const styles = useStyles();
  const alerts = usePlanner((state) => state.alerts);
  useInterruptions(alerts);
  if (usePlanner(isRinging) || alerts.length === 0) return null;
  const shown = [...alerts].sort((a, b) => b.shownAt - a.shownAt).slice(0, VISIBLE_ALERT_LIMIT);
  return (
    <ScrollView style={styles.shade} contentContainerStyle={styles.cards}>
      {shown.map((alert) => (
        <NotificationCard key={refKey(alert)} alert={alert} />
      ))}
      {alerts.length > shown.length && (
        <AppText size="small" tone="muted" centred>
          {counted(alerts.length - shown.length, 'more reminder')} on Today
        </AppText>
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  shade: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '36%',
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  cards: { gap: GAP, padding: GUTTER },
  card: { paddingLeft: GUTTER, paddingBottom: GUTTER, borderWidth: 1, borderRadius: RADIUS },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingRight: GUTTER },
  notes: { marginBottom: GAP, paddingRight: GUTTER },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: GAP },
}));
