import { memo } from 'react';
import { View } from 'react-native';

import { PickerTile } from '@Components/Pickers/PickerTile';
import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { Chip } from '@Components/ui/Chip';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTints } from '@Hooks/useTheme';
import type { ManualOverrides } from '@Planner/editing/capture';
import { dayAfterPaging } from '@Planner/queries/calendar';
import { endDayOf, repeatOf, repeatWords } from '@Planner/recurrence';
import { shortDayWords } from '@Planner/text/wording';
import { dayOf, timeOn } from '@Planner/time';
import type { Schedule } from '@Types/recurrence';
import { capitalised } from '@Utils/text';

const REPEATS = ['none', 'daily', 'weekly', 'monthly'] as const;
/** Where a new end date starts out, in months from the first day. */
const USUAL_MONTHS = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };

interface Props extends Schedule {
  colour: string;
  locked: boolean;
  problem: string | undefined;
  onChange: (overrides: ManualOverrides) => void;
}

export const RepeatFields = memo(function RepeatFields(props: Props) {
  const { startAt, colour, locked, problem, onChange } = props;
  const repeat = repeatOf(props);
  const repeatUntil = endDayOf(props);
  const formats = useFormats();
  const tints = useTints(colour);
  const today = usePlanner((state) => state.now.day);
  const end = repeatUntil === null ? null : shortDayWords(repeatUntil, today, formats);
  return (
    <View>
      <AppText role="heading" aria-level={2} strong>
        Repeat
      </AppText>
      <View role="group" aria-label="Repeat" style={layout.wrap}>
        {REPEATS.map((choice) => (
          <Chip
            key={choice}
            label={capitalised(choice)}
            colour={colour}
            selected={choice === repeat}
            disabled={locked}
            onPress={() => onChange({ repeat: choice })}
          />
        ))}
      </View>
      {repeat !== 'none' && !locked && (
        <>
          <View style={layout.spread}>
            <AppText size="small" tone="muted">
              {repeatWords(props, formats)}
            </AppText>
            {repeatUntil === null && (
              <AppPressable
                onPress={() =>
                  onChange({ until: dayAfterPaging(dayOf(startAt), 'month', USUAL_MONTHS[repeat]) })
                }
              >
                <AppText size="small" strong colour={tints.text}>
                  Add end date
                </AppText>
              </AppPressable>
            )}
          </View>
          {repeatUntil !== null && (
            <View style={[layout.tight, { marginVertical: 6 }]}>
              <PickerTile
                mode="date"
                label="End date"
                text={`Until ${end}`}
                value={timeOn(repeatUntil)}
                colour={colour}
                onChange={(picked) => onChange({ until: dayOf(picked) })}
              />
              <IconButton
                icon="close"
                label="Repeat without end"
                onPress={() => onChange({ until: null })}
              />
            </View>
          )}
        </>
      )}
      {problem !== undefined && <Notice text={problem} />}
    </View>
  );
});
