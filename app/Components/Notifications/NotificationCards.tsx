import { ScrollView, View } from 'react-native';

import { VISIBLE_ALERT_LIMIT } from '@Constants/limits';
import { GAP, GUTTER, RADIUS } from '@Constants/theme';
import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { themedStyles, useFormats, useTheme, useTints } from '@Hooks/useTheme';
import { refKey } from '@Planner/occurrences/states';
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

function NotificationCard({ alert }: { alert: Alert }) {
  const styles = useStyles();
  const theme = useTheme();
  const formats = useFormats();
  const tints = useTints(alert.colour);
  const today = usePlanner((state) => state.now.day);
  const snoozeMinutes = usePlanner((state) => state.settings.snoozeMinutes);
  const { device } = planner();
  const answer = (action: AlarmAction['action']) => attempt(() => device.answer(alert, action));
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
            {alert.title}
          </AppText>
          <AppText size="small" colour={tints.text}>
            {capitalised(timeWords(alert.dueAt, today, today, formats))}
          </AppText>
        </AppPressable>
        <IconButton
          icon="close"
          label="Dismiss"
          onPress={() => attempt(() => device.dismiss(alert))}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label={`Snooze ${snoozeMinutes} min`}
          colours={{ fill: theme.background, onFill: theme.text }}
          onPress={() => answer('snooze')}
          style={styles.button}
        />
        <Button label="Done" colours={tints} onPress={() => answer('done')} style={styles.button} />
      </View>
    </View>
  );
}

/** The browser's stand-in for a phone's notification shade, newest first. */
export function NotificationCards() {
  const styles = useStyles();
  const alerts = usePlanner((state) => state.alerts);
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, paddingRight: GUTTER },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 130 },
}));
