import { useState } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@Components/Pickers/ChoiceRow';
import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { Sheet } from '@Components/ui/Sheet';
import { EARLY_ALERT_LIMIT, LONGEST_LEAD_MINUTES, SHORTEST_LEAD_MINUTES } from '@Constants/limits';
import { useTints } from '@Hooks/useTheme';
import { sortedTimes } from '@Planner/editing/capture';
import { LENGTH_UNITS, lengthWords } from '@Planner/text/lengths';
import { MINUTES_PER_DAY } from '@Planner/time';
import { capitalised } from '@Utils/text';

import { NumberField } from '../Components/NumberField';
import { Section, TextButton } from '../Components/Section';

const USUAL_LEADS = [5, 15, 30, 60, 120, ...[1, 2, 7].map((days) => days * MINUTES_PER_DAY)];
const LARGEST_AMOUNT = 999;

interface Props {
  leads: number[];
  colour: string;
  onChange: (leads: number[]) => void;
  onClose: () => void;
}

export function EarlyAlertsSheet({ leads, colour, onChange, onClose }: Props) {
  const tints = useTints(colour);
  /** A length of the person's own, while it is being set. */
  const [other, setOther] = useState<{ amount: number; unit: number } | null>(null);
  // A length that was typed keeps its chip when it is turned off.
  const [firstLeads] = useState(leads);
  const [problem, setProblem] = useState<string | null>(null);

  function change(next: number[]): boolean {
    const refusal =
      next.length > EARLY_ALERT_LIMIT
        ? `A task can have ${EARLY_ALERT_LIMIT} early alerts. Turn one off first.`
        : next.some((lead) => lead < SHORTEST_LEAD_MINUTES || lead > LONGEST_LEAD_MINUTES)
          ? `Choose from ${lengthWords(SHORTEST_LEAD_MINUTES)} to ${lengthWords(LONGEST_LEAD_MINUTES)}`
          : null;
    setProblem(refusal);
    if (refusal === null) onChange(next);
    return refusal === null;
  }
  const add = (lead: number) => change(sortedTimes([...leads, lead]));
  const choice = (lead: number) => ({
    label: lengthWords(lead),
    selected: leads.includes(lead),
    onPress: () => (leads.includes(lead) ? change(leads.filter((at) => at !== lead)) : add(lead)),
  });

  return (
    <Sheet tall={other !== null} title="Early alerts" onClose={onClose}>
      <AppText size="small" tone="muted">
        Up to {EARLY_ALERT_LIMIT} notifications, this long before it is due.
      </AppText>
      <ChoiceRow
        name="How long before"
        colour={colour}
        columns={4}
        choices={[...new Set([...USUAL_LEADS, ...firstLeads, ...leads])].map(choice)}
      />
      {other ? (
        <Section title="Another length">
          <ChoiceRow
            name="Unit"
            colour={colour}
            choices={[...LENGTH_UNITS].reverse().map(({ name, minutes }) => ({
              label: capitalised(`${name}s`),
              selected: minutes === other.unit,
              onPress: () => setOther({ ...other, unit: minutes }),
            }))}
          />
          <View style={layout.tight}>
            <NumberField
              label="How many"
              value={other.amount}
              most={LARGEST_AMOUNT}
              colour={colour}
              onChange={(amount) => setOther({ ...other, amount })}
            />
          </View>
        </Section>
      ) : (
        <TextButton
          label="Another length…"
          colour={colour}
          onPress={() => setOther({ amount: 45, unit: 1 })}
        />
      )}
      {problem !== null && <Notice text={problem} />}
      {other ? (
        <Button
          key="add"
          label={`Add ${lengthWords(other.amount * other.unit)} before`}
          colours={tints}
          onPress={() => add(other.amount * other.unit) && onClose()}
        />
      ) : (
        <Button label="OK" colours={tints} onPress={onClose} />
      )}
    </Sheet>
  );
}
