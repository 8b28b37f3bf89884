import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Banners } from '@Components/AlarmHealth/Banners';
import { SwatchGrid } from '@Components/Colours/SwatchGrid';
import { AppText } from '@Components/ui/AppText';
import { Dot } from '@Components/ui/Dot';
import { layout } from '@Components/ui/layout';
import { LinkRow } from '@Components/ui/LinkRow';
import { Screen, useContentPadding } from '@Components/ui/Screen';
import { Sheet } from '@Components/ui/Sheet';
import { colourName } from '@Constants/swatches';
import { changeSettings, useSettings } from '@Hooks/useSettings';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { SNOOZE_CHOICES, THEME_CHOICES, WEEK_STARTS } from '@Types/records';
import { capitalised } from '@Utils/text';

import { ChoiceCard } from './Components/ChoiceCard';

export function SettingsScreen() {
  const navigation = useStackNavigation();
  const settings = useSettings();
  const padding = useContentPadding('tabs');
  const [isChoosingColour, setChoosingColour] = useState(false);
  return (
    <Screen>
      <ScrollView contentContainerStyle={padding}>
        <AppText role="heading" size="display" style={{ paddingTop: 9, paddingBottom: 14 }}>
          Settings
        </AppText>
        <Banners />
        <View style={layout.stack}>
          <ChoiceCard
            icon="contrast"
            name="Theme"
            options={THEME_CHOICES}
            labelOf={capitalised}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
          <ChoiceCard
            icon="time-outline"
            name="Default snooze"
            options={SNOOZE_CHOICES}
            labelOf={(minutes) => `${minutes} min`}
            value={settings.snoozeMinutes}
            onChange={(snoozeMinutes) => changeSettings({ snoozeMinutes })}
          />
          <LinkRow
            icon="color-palette-outline"
            label="Default colour"
            onPress={() => setChoosingColour(true)}
            value={
              <View style={layout.row}>
                <Dot colour={settings.defaultColour} size={20} />
                <AppText tone="muted">{colourName(settings.defaultColour)}</AppText>
              </View>
            }
          />
          <ChoiceCard
            icon="calendar-outline"
            name="First day of the week"
            options={WEEK_STARTS}
            labelOf={(start) => (start === 'mon' ? 'Monday' : 'Sunday')}
            value={settings.weekStart}
            onChange={(weekStart) => changeSettings({ weekStart })}
          />
          <LinkRow
            icon="options-outline"
            label="Advanced settings"
            onPress={() => navigation.navigate('AdvancedSettings')}
          />
        </View>
      </ScrollView>
      {isChoosingColour && (
        <Sheet title="Default colour" onClose={() => setChoosingColour(false)}>
          <AppText tone="muted">New tasks start in {colourName(settings.defaultColour)}.</AppText>
          <SwatchGrid
            value={settings.defaultColour}
            onChange={(defaultColour) => {
              changeSettings({ defaultColour });
              setChoosingColour(false);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
