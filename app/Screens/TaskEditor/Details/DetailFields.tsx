import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreenWarning } from '@Components/AlarmHealth/FullScreenWarning';
import { earlyAlertWords } from '@Components/Alerts/alertWords';
import { RingAgainRow } from '@Components/Alerts/RingAgainRow';
import { SwatchGrid } from '@Components/Colours/SwatchGrid';
import { useColourName } from '@Components/Colours/useColourName';
import { AppText } from '@Components/ui/AppText';
import { Dot } from '@Components/ui/Dot';
import { Field } from '@Components/ui/Field';
import { layout } from '@Components/ui/layout';
import { LinkRow } from '@Components/ui/LinkRow';
import { Notice } from '@Components/ui/Notice';
import { Sheet } from '@Components/ui/Sheet';
import { ToggleRow } from '@Components/ui/ToggleRow';
import { NOTES_LIMIT } from '@Constants/limits';
import { GAP } from '@Constants/theme';
import type { TaskDetails } from '@Types/records';

import { LengthCounter } from '../Components/LengthCounter';
import { useSheet } from '../useSheet';
import type { OnPick } from '../useTaskForm';
import { EarlyAlertsSheet } from './EarlyAlertsSheet';

interface Props extends Omit<TaskDetails, 'title'> {
  /** The early alerts whose time has gone by for the next occurrence. */
  passedAlerts: number[];
  notesProblem: string | undefined;
  onPick: OnPick;
}

const value = (text: string) => <AppText tone="muted">{text}</AppText>;

/** Rows that show their value, and open a sheet to change it. */
export const DetailFields = memo(function DetailFields(props: Props) {
  const { colour, anyTime, fullScreen, earlyAlerts, ringAgain, notes } = props;
  const { passedAlerts, notesProblem, onPick } = props;
  const nameOf = useColourName();
  const sheet = useSheet<'colour' | 'earlyAlerts'>();
  function chooseColour(chosen: string) {
    onPick({ colour: chosen });
    sheet.close();
  }

  return (
    <View style={styles.rows}>
      <LinkRow
        icon="color-palette-outline"
        label="Colour"
        value={
          <View style={layout.row}>
            <Dot colour={colour} size={18} />
            {value(nameOf(colour))}
          </View>
        }
        onPress={() => sheet.open('colour')}
      />
      {!anyTime && (
        <>
          <ToggleRow
            icon="alarm-outline"
            label="Full-screen alert"
            value={fullScreen}
            colour={colour}
            onChange={(isOn) => onPick({ fullScreen: isOn })}
          />
          {fullScreen && <FullScreenWarning />}
          <LinkRow
            icon="notifications-outline"
            label="Early alerts"
            value={value(earlyAlerts.length > 0 ? earlyAlertWords(earlyAlerts) : 'Off')}
            detail={
              passedAlerts.length > 0
                ? `This time, ${earlyAlertWords(passedAlerts)} has already passed`
                : undefined
            }
            onPress={() => sheet.open('earlyAlerts')}
          />
          <RingAgainRow
            value={ringAgain}
            colour={colour}
            onChange={(minutes) => onPick({ ringAgain: minutes })}
          />
        </>
      )}
      <Field
        label="Notes"
        placeholder="Notes"
        multiline
        value={notes ?? ''}
        colour={colour}
        invalid={notesProblem !== undefined}
        onChangeText={(text) => onPick({ notes: text || null })}
        style={styles.notes}
      />
      <LengthCounter text={notes ?? ''} limit={NOTES_LIMIT} />
      {notesProblem !== undefined && <Notice text={notesProblem} />}

      {sheet.name === 'colour' && (
        <Sheet title="Colour" onClose={sheet.close}>
          <SwatchGrid value={colour} onChange={chooseColour} />
        </Sheet>
      )}
      {sheet.name === 'earlyAlerts' && (
        <EarlyAlertsSheet
          leads={earlyAlerts}
          colour={colour}
          onChange={(leads) => onPick({ earlyAlerts: leads })}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  rows: { gap: GAP },
  notes: { minHeight: 72, textAlignVertical: 'top' },
});
