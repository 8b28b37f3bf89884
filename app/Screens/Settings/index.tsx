import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Banners } from '@Components/AlarmHealth/Banners';
import { Dot } from '@Components/Dot';
import { layout } from '@Components/layout';
import { LinkRow } from '@Components/LinkRow';
import { Page, useContentPadding } from '@Components/Page';
import { Sheet } from '@Components/Sheet';
import { SwatchGrid } from '@Components/SwatchGrid';
import { Words } from '@Components/Words';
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
    <Page>
      <ScrollView contentContainerStyle={padding}>
        <Words role="heading" size="display" style={{ paddingTop: 9, paddingBottom: 14 }}>
          Settings
        </Words>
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
                <Words tone="muted">{colourName(settings.defaultColour)}</Words>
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
          <Words tone="muted">New tasks start in {colourName(settings.defaultColour)}.</Words>
          <SwatchGrid
            value={settings.defaultColour}
            onChange={(defaultColour) => {
              changeSettings({ defaultColour });
              setChoosingColour(false);
            }}
          />
        </Sheet>
      )}
    </Page>
  );
}
