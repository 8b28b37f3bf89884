import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { Button } from '@Components/ui/Button';
import { layout } from '@Components/ui/layout';
import { Sheet } from '@Components/ui/Sheet';
import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme, useTints } from '@Hooks/useTheme';
import { MS_PER_MINUTE } from '@Planner/time';

import { type PickerTileProps, TileFace, useTileStyle } from './TileFace';

/** Opens the system's picker: a dialog on Android, and in a sheet on iOS. */
export function PickerTile(props: PickerTileProps) {
  const { mode, label, text, hint, value, colour, onChange } = props;
  const theme = useTheme();
  const tints = useTints(colour);
  const { is24Hour } = useFormats();
  const weekStart = usePlanner((state) => state.settings.weekStart);
  const [isOpen, setOpen] = useState(false);
  const ringing = usePlanner(isRinging);

  // Android's dialog is a window of its own, which would stay over the Alarm screen.
  useEffect(() => {
    if (ringing && Platform.OS === 'android')
      DateTimePickerAndroid.dismiss(mode).catch(console.warn);
  }, [ringing, mode]);

  // The picker works in UTC, where every wall-clock time exists once and no zone can go stale.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(value * MS_PER_MINUTE),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(Math.floor(picked.getTime() / MS_PER_MINUTE)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setOpen(true);
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour,
      firstDayOfWeek: weekStart === 'mon' ? 1 : 0,
    });
  }

  return (
    <>
      <AppPressable
        aria-label={[label, text, hint].filter(Boolean).join(', ')}
        onPress={open}
        style={useTileStyle()}
      >
        <TileFace {...props} />
      </AppPressable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View style={layout.centre}>
            <DateTimePicker
              {...picker}
              display={mode === 'date' ? 'inline' : 'spinner'}
              themeVariant={theme.name}
              accentColor={tints.text}
            />
          </View>
          <Button label="OK" colours={tints} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
