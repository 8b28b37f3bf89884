import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { type Check, CHECKS, NOTIFICATIONS, resultOf } from '@Components/AlarmHealth/checks';
import { CheckSheet } from '@Components/AlarmHealth/CheckSheet';
import { attempt, toast } from '@Components/Toasts/toast';
import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { LinkRow } from '@Components/ui/LinkRow';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme } from '@Hooks/useTheme';
import { ringWords, timeWords } from '@Planner/text/wording';
import { toWall } from '@Planner/time/zone';
import { TEST_DELAY_MS } from '@Services/Alarms/shared/testAlarm';
import { planner } from '@Stores/planner';
import { counted } from '@Utils/text';

const ALARMS_OFF = 'Nothing can ring until you allow notifications.';

async function sendTest(): Promise<void> {
  const { store, requestPermission } = planner();
  if (!store.getState().permission?.canRing) await requestPermission();
  if (!store.getState().permission?.canRing) return toast(ALARMS_OFF, 'warning');
  await planner().sendTest();
  const hint = Platform.OS === 'web' ? '' : ' Lock the phone to try it there.';
  toast(`A test alarm rings in ${TEST_DELAY_MS / 1000} seconds.${hint}`);
}

async function rescheduleAll(): Promise<void> {
  const succeeded = await planner().rescheduleAll();
  const { armedCount, permission, lastFailure } = planner().store.getState();
  if (!succeeded) toast(`Alarms could not be armed: ${lastFailure?.message}`, 'danger');
  else if (!permission?.canRing) toast(ALARMS_OFF, 'warning');
  else toast(`${counted(armedCount, 'alarm')} armed`);
}

function Status() {
  const formats = useFormats();
  const { now, nextAlarm, testAlarmAt, lastFailure, permission } = usePlanner((state) => state);
  const isTestNext = testAlarmAt !== null && testAlarmAt <= (nextAlarm?.fireAt ?? Infinity);
  const nextWords = nextAlarm
    ? `${nextAlarm.ring.title}, ${ringWords(nextAlarm.fireAt, now, formats)}`
    : 'None armed';
  const [failure] = [lastFailure, permission?.lastFailure ?? null]
    .filter((each) => each !== null)
    .sort((a, b) => b.at - a.at);
  return (
    <Card style={{ gap: 2 }}>
      <AppText>Next alarm</AppText>
      <AppText size="small" tone="muted">
        {isTestNext ? 'Test alarm, in a few seconds' : nextWords}
      </AppText>
      <AppText style={{ marginTop: 8 }}>Last failure</AppText>
      <AppText size="small" tone={failure ? 'warning' : 'muted'}>
        {failure
          ? `${failure.message} (${timeWords(toWall(failure.at, now.zone), now.day, now.day, formats)})`
          : 'None'}
      </AppText>
    </Card>
  );
}

export function HealthRows() {
  const theme = useTheme();
  const permission = usePlanner((state) => state.permission);
  const [explained, explain] = useState<Check | null>(null);
  useEffect(() => void planner().catchUp(), [explained]);
  if (!permission) return null;
  return (
    <>
      {CHECKS.map((check) => {
        const result = resultOf(check, permission);
        if (!result) return null;
        const fails = result.state === 'fails';
        return (
          <LinkRow
            key={check.name}
            icon={check.icon}
            label={check.name}
            detail={result.words}
            tone={fails ? 'warning' : undefined}
            style={fails && { backgroundColor: theme.warningCard }}
            onPress={() => explain(result.state === 'waiting' ? NOTIFICATIONS : check)}
          />
        );
      })}
      <Status />
      <LinkRow icon="flask-outline" label="Send a test alarm" onPress={() => attempt(sendTest)} />
      <LinkRow
        icon="refresh"
        label="Reschedule all alarms"
        onPress={() => attempt(rescheduleAll)}
      />
      {explained && <CheckSheet check={explained} onClose={() => explain(null)} />}
    </>
  );
}
