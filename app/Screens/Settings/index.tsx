import { ScrollView, View } from 'react-native';

import { Banners } from '@Components/AlarmHealth/Banners';
import { RingAgainRow } from '@Components/Alerts/RingAgainRow';
import { AppText } from '@Components/ui/AppText';
import { layout } from '@Components/ui/layout';
import { LinkRow } from '@Components/ui/LinkRow';
import { Screen, useContentPadding } from '@Components/ui/Screen';
import { FULL_SCREEN_RING_AGAIN } from '@Constants/defaults';
import { changeSettings, useSettings } from '@Hooks/useSettings';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { SNOOZE_CHOICES, THEME_CHOICES, WEEK_STARTS } from '@Types/records';
import { capitalised } from '@Utils/text';

import { ChoiceCard } from './Components/ChoiceCard';
import { ColourRows } from './Components/ColourRows';

export function SettingsScreen() {
  const navigation = useStackNavigation();
  const settings = useSettings();
  const padding = useContentPadding('tabs');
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
          <RingAgainRow
            value={settings.ringAgainDefault}
            onChange={(ringAgainDefault) => changeSettings({ ringAgainDefault })}
            note={`For new tasks. With this off, a new full-screen task still starts at every ${FULL_SCREEN_RING_AGAIN} min.`}
          />
          <ColourRows />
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
    </Screen>
  );
}
