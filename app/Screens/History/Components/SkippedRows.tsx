import { View } from 'react-native';

import { attempt } from '@Components/Toasts/toast';
import { AppText } from '@Components/ui/AppText';
import { layout } from '@Components/ui/layout';
import { LinkRow } from '@Components/ui/LinkRow';
import { useFormats } from '@Hooks/useTheme';
import { type Occurrence, refOf } from '@Planner/occurrences';
import { refKey } from '@Planner/occurrences/states';
import { dueWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import { planner } from '@Stores/planner';

/** A skip can be taken back here, after which the occurrence can be ticked like any other. */
export function SkippedRows({ skipped }: { skipped: Occurrence[] }) {
  const formats = useFormats();
  return (
    <View style={layout.stack}>
      {skipped.map((each) => (
        <LinkRow
          key={refKey(refOf(each))}
          icon="play-skip-forward-outline"
          label={`Skipped, ${dueWords(each, dayOf(each.dueAt), dayOf(each.dueAt), formats)}`}
          onPress={() => attempt(() => planner().markOpen(refOf(each)))}
          value={
            <AppText size="small" strong tone="accentText" maxScale={1.3}>
              Bring back
            </AppText>
          }
        />
      ))}
    </View>
  );
}
