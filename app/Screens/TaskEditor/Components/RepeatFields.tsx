import { memo } from 'react';
import { View } from 'react-native';

import { Chip } from '@Components/Chip';
import { IconButton } from '@Components/IconButton';
import { layout } from '@Components/layout';
import { Notice } from '@Components/Notice';
import { Tap } from '@Components/Tap';
import { Words } from '@Components/Words';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTints } from '@Hooks/useTheme';
import { dayAfterPaging } from '@Planner/calendar';
import type { ByHand } from '@Planner/capture';
import { dayOf, timeOn } from '@Planner/time';
import { repeatWords, shortDayWords } from '@Planner/wording';
import { REPEATS, type Timing } from '@Types/records';
import { capitalised } from '@Utils/text';

import { PickerTile } from './PickerTile';

/** Where a new end date starts out, in months from the first day. */
const USUAL_MONTHS = { daily: 1, weekly: 3, monthly: 12 };

interface Props extends Timing {
  colour: string;
  locked: boolean;
  problem: string | undefined;
  onChange: (byHand: ByHand) => void;
}

export const RepeatFields = memo(function RepeatFields(props: Props) {
  const { startAt, repeat, repeatUntil, colour, locked, problem, onChange } = props;
  const formats = useFormats();
  const tints = useTints(colour);
  const today = usePlanner((state) => state.now.day);
  const end = repeatUntil === null ? null : shortDayWords(repeatUntil, today, formats);
  return (
    <View>
      <Words role="heading" aria-level={2} strong>
        Repeat
      </Words>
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
            <Words size="small" tone="muted">
              {repeatWords(props, formats)}
            </Words>
            {repeatUntil === null && (
              <Tap
                onPress={() =>
                  onChange({ until: dayAfterPaging(dayOf(startAt), 'month', USUAL_MONTHS[repeat]) })
                }
              >
                <Words size="small" strong colour={tints.text}>
                  Add end date
                </Words>
              </Tap>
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
