import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { layout } from '@Components/ui/layout';
import { usePlanner } from '@Hooks/usePlanner';
import { themedStyles, useFormats } from '@Hooks/useTheme';
import type { Occurrence } from '@Planner/occurrences';
import { rateWords } from '@Planner/queries/analytics';
import { seriesRecord } from '@Planner/queries/seriesRecord';
import type { TaskHistory } from '@Planner/tasks/TaskHistory';
import { doneDayWords, doneDetailWords } from '@Planner/text/seriesWords';

function Figure({
  value,
  label,
  testID,
}: {
  value: string | number;
  label: string;
  testID: string;
}) {
  return (
    <View accessible style={useStyles().figure}>
      <AppText size="display" strong maxScale={1.3} testID={testID}>
        {value}
      </AppText>
      <AppText size="small" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

function Runs({ parts }: { parts: TaskHistory[] }) {
  const now = usePlanner((state) => state.now);
  const record = useMemo(() => seriesRecord(parts, now), [parts, now]);
  const { done, missed, run, bestRun } = record;
  return (
    <View style={useStyles().figures}>
      <Figure value={run} label="in a row" testID="history-run" />
      <Figure value={bestRun} label="best run" testID="history-best" />
      <Figure
        value={rateWords(record)}
        label={`${done} of ${done + missed} done`}
        testID="history-rate"
      />
    </View>
  );
}

interface Props {
  parts: TaskHistory[];
  lastDone: Occurrence | undefined;
  repeats: boolean;
}

export function Figures({ parts, lastDone, repeats }: Props) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  return (
    <Card>
      <View accessible testID="history-last-done" style={layout.spread}>
        <AppText strong>
          {lastDone ? `Last done ${doneDayWords(lastDone, now, formats)}` : 'Not done yet'}
        </AppText>
        {lastDone && (
          <AppText size="small" tone="muted">
            {doneDetailWords(lastDone, now, formats)}
          </AppText>
        )}
      </View>
      {repeats && <Runs parts={parts} />}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
}));
