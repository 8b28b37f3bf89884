import { Platform, ScrollView } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { layout } from '@Components/ui/layout';
import { Screen, useContentPadding } from '@Components/ui/Screen';
import { ScreenBar } from '@Components/ui/ScreenBar';
import { ToggleRow } from '@Components/ui/ToggleRow';
import { changeSettings, useSettings } from '@Hooks/useSettings';

import { HealthRows } from './Components/HealthRows';
import { UnreadableNote } from './Components/UnreadableNote';
import { YourData } from './Components/YourData';

const Section = ({ name }: { name: string }) => (
  <AppText role="heading" aria-level={2} size="small" tone="muted" style={{ marginTop: 6 }}>
    {name}
  </AppText>
);

export function AdvancedSettingsScreen() {
  const settings = useSettings();
  return (
    <Screen>
      <ScreenBar title="Advanced settings" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.stack, useContentPadding('tabs')]}
      >
        <UnreadableNote />
        <Section name="Alarms" />
        <ToggleRow
          icon="expand-outline"
          label="Full-screen alerts by default"
          value={settings.fullScreenDefault}
          onChange={(fullScreenDefault) => changeSettings({ fullScreenDefault })}
        />
        <ToggleRow
          icon="volume-high-outline"
          label="Alarm sound"
          value={settings.sound}
          onChange={(sound) => changeSettings({ sound })}
        />
        <ToggleRow
          icon="pulse-outline"
          label="Vibration"
          value={settings.vibrate}
          onChange={(vibrate) => changeSettings({ vibrate })}
        />
        {Platform.OS === 'ios' && (
          <AppText size="small" tone="muted">
            With Alarm sound off, reminders vibrate only if this is on. With it on, iOS decides by
            its own Sounds &amp; Haptics setting.
          </AppText>
        )}
        <Section name="Alarm health" />
        <HealthRows />
        <Section name="Your data" />
        <YourData />
      </ScrollView>
    </Screen>
  );
}
