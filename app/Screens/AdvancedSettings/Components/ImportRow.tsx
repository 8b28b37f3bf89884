import { View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { LinkRow } from '@Components/ui/LinkRow';
import { Notice } from '@Components/ui/Notice';
import { Sheet } from '@Components/ui/Sheet';
import { PILL } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { themedStyles } from '@Hooks/useTheme';
import type { Task } from '@Types/records';
import { quoted } from '@Utils/text';

import { taskCountWords } from '../contentsWords';
import { type ImportStep, useImport } from '../useImport';
import { CalendarPreview } from './CalendarPreview';

const replacedWords = (tasks: Task[]) =>
  tasks.length === 0
    ? 'There are none on this device, so only your settings will be replaced.'
    : `It will replace the ${taskCountWords(tasks)} on this device, with all history and settings. This cannot be undone.`;

function titleOf(state: ImportStep): string {
  if (state.step === 'working') return state.doing;
  if (state.step === 'backup') return 'Replace your data?';
  if (state.step === 'refused') return 'Nothing was imported';
  return state.calendar.tasks.length > 0 ? 'Add to your tasks?' : 'Nothing to add';
}

function Progress({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

export function ImportRow() {
  const taskIndex = usePlanner((state) => state.taskIndex);
  const { state, pick, replace, add, close } = useImport();
  return (
    <>
      <LinkRow icon="download-outline" label="Import" onPress={pick} />
      {state && (
        <Sheet title={titleOf(state)} onClose={state.step === 'working' ? undefined : close}>
          {state.step === 'working' && <Progress label={state.doing} fraction={state.fraction} />}
          {state.step === 'refused' && (
            <>
              <Notice text={state.headline} />
              <AppText size="small" tone="muted">
                {state.detail && `${state.detail} `}Your data is as it was.
              </AppText>
              <Button label="Close" kind="plain" onPress={close} />
            </>
          )}
          {state.step === 'calendar' && (
            <CalendarPreview {...state} onAdd={() => add(state.calendar)} onClose={close} />
          )}
          {state.step === 'backup' && (
            <>
              <AppText tone="muted">
                {quoted(state.fileName)} has {taskCountWords(state.contents.tasks)}.{' '}
                {replacedWords(taskIndex.all().map((history) => history.task))}
              </AppText>
              <Button
                label="Replace all data"
                kind="danger"
                onPress={() => replace(state.contents)}
              />
              <Button label="Cancel" kind="plain" onPress={close} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: 8, marginVertical: 24, borderRadius: PILL, backgroundColor: theme.card },
  filled: { height: '100%', borderRadius: PILL, backgroundColor: theme.accentText },
}));
