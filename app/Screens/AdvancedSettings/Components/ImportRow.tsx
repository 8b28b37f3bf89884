import { View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { LinkRow } from '@Components/ui/LinkRow';
import { Notice } from '@Components/ui/Notice';
import { Sheet } from '@Components/ui/Sheet';
import { PILL } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { themedStyles } from '@Hooks/useTheme';

import { taskCountWords } from '../contentsWords';
import { useImport } from '../useImport';

const TITLES = { confirming: 'Replace your data?', refused: 'Nothing was imported' };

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
  const { state, pick, replace, close } = useImport();
  return (
    <>
      <LinkRow icon="download-outline" label="Import" onPress={pick} />
      {state && (
        <Sheet
          title={state.step === 'working' ? state.doing : TITLES[state.step]}
          onClose={state.step === 'working' ? undefined : close}
        >
          {state.step === 'working' && <Progress label={state.doing} fraction={state.fraction} />}
          {state.step === 'refused' && (
            <>
              <Notice text={state.cause} />
              <AppText tone="muted">Your data is as it was.</AppText>
              <Button label="Close" kind="plain" onPress={close} />
            </>
          )}
          {state.step === 'confirming' && (
            <>
              <AppText tone="muted">
                “{state.fileName}” has {taskCountWords(state.contents.tasks)}. It will replace the{' '}
                {taskCountWords(taskIndex.all().map((history) => history.task))} on this device,
                with all history and settings. This cannot be undone.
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
