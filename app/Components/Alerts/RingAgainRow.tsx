import { useState } from 'react';
import { Keyboard } from 'react-native';

import { RING_AGAIN_LIMIT } from '@Constants/limits';
import { RING_AGAIN_CHOICES, type RingAgain } from '@Types/records';
import { capitalised } from '@Utils/text';

import { ChoiceRow } from '../Pickers/ChoiceRow';
import { AppText } from '../ui/AppText';
import { LinkRow } from '../ui/LinkRow';
import { Sheet } from '../ui/Sheet';
import { ringAgainWords } from './alertWords';

const labelOf = (minutes: RingAgain) =>
  minutes === null ? 'Off' : capitalised(ringAgainWords(minutes));

interface Props {
  value: RingAgain;
  onChange: (value: RingAgain) => void;
  /** A further sentence for the sheet. */
  note?: string;
  colour?: string;
}

/** How often an unanswered reminder rings again, for one task or as the default. */
export function RingAgainRow({ value, onChange, note = '', colour }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  const choices = [null, ...RING_AGAIN_CHOICES].map((minutes) => ({
    label: labelOf(minutes),
    selected: minutes === value,
    onPress() {
      onChange(minutes);
      setChoosing(false);
    },
  }));
  return (
    <>
      <LinkRow
        icon="refresh-outline"
        label="Ring again"
        value={<AppText tone="muted">{labelOf(value)}</AppText>}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      {isChoosing && (
        <Sheet title="Ring again until answered" onClose={() => setChoosing(false)}>
          <AppText size="small" tone="muted">
            Up to {RING_AGAIN_LIMIT} times. {note}
          </AppText>
          <ChoiceRow name="How often" colour={colour} choices={choices} columns={2} />
        </Sheet>
      )}
    </>
  );
}
